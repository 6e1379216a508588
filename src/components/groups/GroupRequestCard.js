import { useGroupWrite } from '../../hooks/groups/useGroupWrite';
import { answerGroupRequest } from '../../services/groups';
import { formatAge } from '../../utils/times';
import { VerdictPills } from '../common/VerdictPills';
import { StandingLine } from '../people/StandingLine';
import { QueueCard } from './QueueCard';

const VERDICTS = { approve: 'Approve', decline: 'Decline' };

export function GroupRequestCard({ groupId, item: asker }) {
    const { displayName } = asker;
    const answer = useGroupWrite({
        mutationFn: (verdict) => answerGroupRequest(groupId, asker.id, verdict),
        done: (_, verdict) => (verdict === 'approve' ? `${displayName} is in` : 'Request declined'),
    });
    return (
        <QueueCard
            person={asker}
            subtitle={`@${asker.handle} · ${formatAge(asker.waitingSince)}`}
            note={asker.wasRemoved && 'Was removed from this group'}
        >
            <StandingLine standing={asker.standing} />
            <VerdictPills labels={VERDICTS} subject={displayName} write={answer} />
        </QueueCard>
    );
}
