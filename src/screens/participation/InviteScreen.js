import { isOpen, mayInvite } from '@turnout/rules/seats.js';
import { PillButton } from '../../components/common/PillButton';
import { ActivityToolFrame } from '../../components/participation/ActivityToolFrame';
import { InviteRow } from '../../components/participation/InviteRow';
import { SearchableList } from '../../components/participation/SearchableList';
import { OBSTACLES } from '../../constants/participation';

function obstacle(activity) {
    if (!isOpen(activity, new Date())) return OBSTACLES.closed;
    return mayInvite(activity) ? null : OBSTACLES.notGoing;
}

export function InviteScreen({ navigation, route }) {
    const { activityId } = route.params;
    return (
        <ActivityToolFrame
            activityId={activityId}
            title="Invite friends"
            obstacle={obstacle}
            footer={({ myRole }) =>
                myRole && (
                    <PillButton
                        variant="outlined"
                        icon="link"
                        label="Share link"
                        onPress={() => navigation.navigate('ShareLink', { activityId })}
                    />
                )
            }
        >
            {() => (
                <SearchableList
                    activityId={activityId}
                    name="invitees"
                    searchLabel="Search friends"
                    empty={{
                        icon: 'people-outline',
                        title: 'No friends to invite',
                        message: 'Friends who can see this activity show up here.',
                        action: {
                            label: 'Find people',
                            onPress: () => navigation.navigate('People'),
                        },
                    }}
                    renderItem={({ item }) => <InviteRow activityId={activityId} person={item} />}
                />
            )}
        </ActivityToolFrame>
    );
}
