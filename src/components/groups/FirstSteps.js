import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { SectionCard } from '../common/SectionCard';

/** For an owner who is still alone in their group. The filled pill is the step that comes next. */
export function FirstSteps({ hasPosted, onPost, onInvite }) {
    return (
        <SectionCard title="Get your group going" icon="rocket-outline">
            <AppText variant="small" tone="quiet">
                {hasPosted
                    ? 'Your first activity is up. Now bring people in with a link or a QR code.'
                    : 'Give people something to join, then bring them in with a link or a QR code.'}
            </AppText>
            <PillButton
                variant={hasPosted ? 'outlined' : 'filled'}
                icon="add"
                label={hasPosted ? 'Post an activity' : 'Post the first activity'}
                onPress={onPost}
            />
            <PillButton
                variant={hasPosted ? 'filled' : 'outlined'}
                icon="link"
                label="Invite people"
                onPress={onInvite}
            />
        </SectionCard>
    );
}
