import { isModerator, showsMembers } from '@turnout/rules/groups.js';
import { EmptyNotice } from '../common/EmptyNotice';
import { QueryView } from '../common/QueryView';

const AUDIENCES = {
    everyone: { admits: () => true },
    members: {
        admits: showsMembers,
        title: 'For members only',
        message: 'Join the group to see who is in it.',
    },
    moderators: {
        admits: isModerator,
        title: 'For moderators only',
        message: "Only the group's owner and moderators can open this.",
    },
};

/**
 * QueryView for `useGroup`, which also turns away a viewer whose role has changed.
 * @param {{ audience?: keyof AUDIENCES }} props
 */
export function GroupView({ audience = 'everyone', children, ...rest }) {
    const { admits, ...refusal } = AUDIENCES[audience];
    return (
        <QueryView goneTitle="This group is no longer available" {...rest}>
            {(group) =>
                admits(group) ? (
                    children(group)
                ) : (
                    <EmptyNotice icon="lock-closed-outline" {...refusal} />
                )
            }
        </QueryView>
    );
}
