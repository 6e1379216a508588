import { useState } from 'react';
import { useGroupList } from '../../hooks/groups/useGroupList';
import { PagedList } from '../common/PagedList';
import { UnderlinedTabs } from '../common/UnderlinedTabs';
import { GroupRequestCard } from './GroupRequestCard';
import { ReportedCommentCard } from './ReportedCommentCard';

const KINDS = {
    request: {
        Item: GroupRequestCard,
        empty: {
            icon: 'person-add-outline',
            title: 'No requests',
            message: 'People who ask to join appear here.',
        },
    },
    comment: {
        Item: ReportedCommentCard,
        empty: {
            icon: 'chatbubbles-outline',
            title: 'No reported comments',
            message: "Comments that people report on the group's activities appear here.",
        },
    },
};

export function ModerationQueue({ group }) {
    const { id, requestCount, reportedCount } = group;
    const [kind, setKind] = useState(
        reportedCount > 0 && requestCount === 0 ? 'comment' : 'request',
    );
    const list = useGroupList(id, 'moderation', { kind });
    const { Item, empty } = KINDS[kind];
    const tabs = [
        { value: 'request', label: 'Requests', count: requestCount },
        { value: 'comment', label: 'Comments', count: reportedCount },
    ];
    return (
        <>
            <UnderlinedTabs tabs={tabs} value={kind} onChange={setKind} />
            <PagedList
                key={kind}
                list={list}
                empty={empty}
                renderItem={({ item }) => <Item groupId={id} item={item} />}
            />
        </>
    );
}
