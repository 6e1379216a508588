import { queryKeys } from '../../services/queryKeys';

/** A friendship, block or hide can change every answer but the viewer's own account. */
export const KEYS_OF_SIGHT = [
    queryKeys.people,
    queryKeys.hides,
    queryKeys.activityLists,
    queryKeys.activities,
    queryKeys.pins,
    queryKeys.groups,
    queryKeys.notifications,
];

export const peopleKeys = {
    search: [...queryKeys.people, 'search'],
    suggestions: [...queryKeys.people, 'suggestions'],
    friends: [...queryKeys.people, 'friends'],
    requests: [...queryKeys.people, 'requests'],
    blocked: [...queryKeys.people, 'blocked'],
    record: [...queryKeys.people, 'record'],
};
