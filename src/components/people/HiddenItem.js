import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useUnhide } from '../../hooks/people/useUnhide';
import { useLargeText } from '../../hooks/useLargeText';
import { formatDayAndClock } from '../../utils/times';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { PillButton } from '../common/PillButton';

const DESCRIPTIONS = {
    activity: ({ text, startAt }) => ({
        kind: 'Activity',
        title: text,
        detail: formatDayAndClock(startAt),
    }),
    user: ({ person }) => ({
        kind: 'Person',
        title: person.displayName,
        detail: `@${person.handle}`,
    }),
    comment: ({ person, text }) => ({ kind: 'Comment', title: person.displayName, detail: text }),
};

export function HiddenItem({ item }) {
    const unhide = useUnhide();
    const largeText = useLargeText();
    const { kind, title, detail } = DESCRIPTIONS[item.targetType](item);
    return (
        <Card style={styles.row}>
            <Avatar person={item.person} />
            <View style={[styles.words, largeText && styles.wide]}>
                <AppText variant="tag" tone="onTint">
                    {kind}
                </AppText>
                <AppText variant="strong" numberOfLines={2}>
                    {title}
                </AppText>
                <AppText variant="small" tone="quiet" numberOfLines={2}>
                    {detail}
                </AppText>
            </View>
            <PillButton
                small
                variant="outlined"
                label="Unhide"
                spokenLabel={`Unhide ${kind.toLowerCase()}: ${title}`}
                loading={unhide.isPending}
                onPress={() => unhide.mutate(item)}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        alignItems: 'center',
        columnGap: spacing.md,
        paddingVertical: spacing.md,
    },
    words: { flex: 1, minWidth: 150 },
    wide: { minWidth: '70%' },
});
