import { AppText } from '../common/AppText';
import { SectionCard } from '../common/SectionCard';
import { LatestComments } from './LatestComments';

export function CommentsSection({ activity }) {
    if (!activity.approximate) return <LatestComments activity={activity} />;
    return (
        <SectionCard title="Comments" icon="lock-closed-outline">
            <AppText tone="quiet">
                You can read and write comments once a host approves you.
            </AppText>
        </SectionCard>
    );
}
