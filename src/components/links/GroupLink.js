import { useGroup } from '../../hooks/groups/useGroup';
import { plural } from '../../utils/words';
import { LinkSharing } from './LinkSharing';

const WAY_IN = { open: 'join', moderated: 'ask to join' };

const describe = ({ name, memberCount, type }) => ({
    name,
    detail: plural(memberCount, 'member'),
    exposure: `Anyone with the link sees the group's name, description and size, and can ${WAY_IN[type]} in Turnout.`,
});

export function GroupLink({ groupId }) {
    const group = useGroup(groupId);
    return <LinkSharing target={{ groupId }} subject={group} describe={describe} />;
}
