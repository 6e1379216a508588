import { isModerator } from '@turnout/rules/groups.js';
import { useState } from 'react';
import { Screen } from '../../components/common/Screen';
import { GroupMenu } from '../../components/groups/GroupMenu';
import { GroupPage } from '../../components/groups/GroupPage';
import { GroupView } from '../../components/groups/GroupView';
import { useGroup } from '../../hooks/groups/useGroup';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';

export function GroupScreen({ navigation, route }) {
    const { groupId } = route.params;
    const query = useGroup(groupId);
    useRefetchOnReturn(query);
    const [menuOpen, setMenuOpen] = useState(false);
    const actions = query.data && [
        isModerator(query.data) && {
            icon: 'settings-outline',
            label: 'Settings',
            onPress: () => navigation.navigate('GroupSettings', { groupId }),
        },
        { icon: 'ellipsis-horizontal', label: 'More actions', onPress: () => setMenuOpen(true) },
    ];

    return (
        <Screen title="Group" actions={actions}>
            <GroupView query={query}>
                {(group) => (
                    <>
                        <GroupPage group={group} onRefresh={query.refetch} />
                        <GroupMenu
                            group={group}
                            visible={menuOpen}
                            onClose={() => setMenuOpen(false)}
                        />
                    </>
                )}
            </GroupView>
        </Screen>
    );
}
