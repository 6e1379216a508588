import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { REPORT_REASONS } from '../../constants/reports';
import { radius, spacing } from '../../constants/theme';
import { useGroupWrite } from '../../hooks/groups/useGroupWrite';
import { useAppTheme } from '../../hooks/useAppTheme';
import { judgeComment } from '../../services/groups';
import { plural } from '../../utils/words';
import { AppText } from '../common/AppText';
import { FactPill } from '../common/FactPill';
import { PillRow } from '../common/PillRow';
import { Tappable } from '../common/Tappable';
import { VerdictPills } from '../common/VerdictPills';
import { QueueCard } from './QueueCard';

const VERDICTS = { remove: 'Remove', keep: 'Keep' };

export function ReportedCommentCard({ groupId, item: comment }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const { id, author, activityId, hidden } = comment;
    const judgement = useGroupWrite({
        mutationFn: (verdict) => judgeComment(groupId, id, verdict),
        done: (_, verdict) => (verdict === 'remove' ? 'Comment removed' : 'Comment kept'),
    });
    const openThread = () =>
        navigation.navigate('Comments', { activityId, ...(!hidden && { commentId: id }) });

    return (
        <QueueCard person={author}>
            <Tappable
                onPress={openThread}
                style={[styles.quote, { backgroundColor: colors.field }]}
            >
                <AppText>{comment.body}</AppText>
                <AppText variant="caption" tone="onTint" numberOfLines={1}>
                    On {comment.activityTitle}
                </AppText>
            </Tappable>
            <PillRow>
                <FactPill
                    tone="warning"
                    icon="flag-outline"
                    label={plural(comment.reportCount, 'report')}
                />
                {comment.reasons.map((reason) => (
                    <FactPill key={reason} {...REPORT_REASONS[reason]} />
                ))}
                {hidden && <FactPill icon="eye-off-outline" label="Hidden for now" />}
            </PillRow>
            <VerdictPills
                labels={VERDICTS}
                subject={`the comment by ${author.displayName}`}
                write={judgement}
            />
        </QueueCard>
    );
}

const styles = StyleSheet.create({
    quote: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.card },
});
