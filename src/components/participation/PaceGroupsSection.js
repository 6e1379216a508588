import { SectionCard } from '../common/SectionCard';
import { PaceGroupList } from './PaceGroupList';

/** Needs the whole activity, not a list's copy. */
export function PaceGroupsSection({ activity }) {
    if (activity.paceGroups.length === 0) return null;
    return (
        <SectionCard title="Pace groups" icon="speedometer-outline">
            <PaceGroupList activity={activity} />
        </SectionCard>
    );
}
