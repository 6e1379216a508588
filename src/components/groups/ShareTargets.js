import { useNavigation } from '@react-navigation/native';
import { useGroupWrite } from '../../hooks/groups/useGroupWrite';
import { useMyGroups } from '../../hooks/groups/useMyGroups';
import { shareActivity } from '../../services/groups';
import { hasShowableData } from '../../utils/queries';
import { plural } from '../../utils/words';
import { EmptyNotice } from '../common/EmptyNotice';
import { Icon } from '../common/Icon';
import { MenuRow } from '../common/MenuRow';
import { QueryView } from '../common/QueryView';

/** The person's groups. Pressing one shares the activity to it. */
export function ShareTargets({ activity, onClose }) {
    const navigation = useNavigation();
    const groups = useMyGroups();
    const share = useGroupWrite({
        mutationFn: (group) => shareActivity(activity.id, group.id),
        done: (_, group) => `Shared to ${group.name}`,
        onSuccess: onClose,
    });

    function findGroup() {
        onClose();
        navigation.popTo('Tabs', { screen: 'Groups', params: { tab: 'discover' } });
    }

    if (!hasShowableData(groups)) return <QueryView query={groups} skeleton="row" />;
    if (groups.joined.length === 0) {
        return (
            <EmptyNotice
                icon="people-outline"
                title="You're not in a group yet"
                message="Join one, and you can share activities with its members."
                action={{ label: 'Find a group', onPress: findGroup }}
            />
        );
    }
    return groups.joined.map((group) => {
        const postedHere = group.id === activity.groupId;
        return (
            <MenuRow
                key={group.id}
                icon="people-outline"
                label={group.name}
                hint={postedHere ? 'Already posted here' : plural(group.memberCount, 'member')}
                right={<Icon name="arrow-redo-outline" tone="brand" />}
                disabled={postedHere || share.isPending}
                onPress={() => share.run(group)}
            />
        );
    });
}
