import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../constants/sports';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { plural } from '../../utils/words';
import { AppText } from '../common/AppText';
import { SportBadge } from '../common/SportBadge';

/** How often one sport was played, over a bar for its share of the `total`. */
export function SportTally({ sport, count, total }) {
    const { colors } = useAppTheme();
    const share = { width: `${(count / total) * 100}%`, backgroundColor: SPORTS[sport].color };
    return (
        <View style={styles.tally}>
            <View style={styles.row}>
                <SportBadge sport={sport} />
                <AppText variant="small" tone="quiet">
                    {plural(count, 'time')}
                </AppText>
            </View>
            <View style={[styles.bar, { backgroundColor: colors.field }]}>
                <View style={[styles.bar, share]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    tally: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    bar: { height: 6, borderRadius: radius.pill },
});
