import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { RoundIconButton } from '../common/RoundIconButton';

/** The plain bar with the wordmark and the way to People. */
export function FeedHeader() {
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    return (
        <View style={[styles.bar, { backgroundColor: colors.card }]}>
            <AppText role="heading" variant="display" tone="brand" maxFontSizeMultiplier={1.2}>
                Turnout
            </AppText>
            <RoundIconButton
                icon="people-outline"
                label="People"
                onPress={() => navigation.navigate('People')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingTop: 6,
        paddingLeft: spacing.lg,
        paddingRight: 6,
    },
});
