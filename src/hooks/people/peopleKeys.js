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
