import { StyleSheet } from 'react-native';
import { useInvite } from '../../hooks/participation/useInvite';
import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { FactPill } from '../common/FactPill';
import { PersonRow } from '../common/PersonRow';
import { PillButton } from '../common/PillButton';

const STATES = {
    invited: { label: 'Invited', icon: 'checkmark', tone: 'info' },
    going: { label: 'Going', icon: 'checkmark-circle', tone: 'success' },
    waiting: { label: 'Waiting', tone: 'warning' },
    requested: { label: 'Requested', tone: 'warning' },
    removed: { label: 'Removed' },
};

/** Someone whom one tap invites, or where they already stand. */
export function InviteRow({ activityId, person, note }) {
    const openProfile = useOpenProfile();
    const { status, invite } = useInvite(activityId, person);
    return (
        <PersonRow
            card
            person={person}
            note={note}
            onPress={() => openProfile(person)}
            right={
                status ? (
                    <FactPill {...STATES[status]} style={styles.state} />
                ) : (
                    <PillButton
                        small
                        label="Invite"
                        spokenLabel={`Invite ${person.displayName}`}
                        onPress={invite}
                    />
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    state: { alignSelf: 'center' },
});
