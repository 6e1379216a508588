/**
 * The root of every query key. Extend one, as in `[...queryKeys.activity(id), 'comments']`, so that
 * invalidating the root refreshes all that hangs from it.
 */
export const queryKeys = {
    me: ['me'],
    /** Every paged list of activities and nothing else: a group's, a host's, a series'. */
    activityLists: ['activityLists'],
    feed: ['activityLists', 'feed'],
    plans: ['activityLists', 'plans'],
    pins: ['pins'],
    /** Every opened activity, with its participants, comments, cheers and route. */
    activities: ['activities'],
    activity: (id) => ['activities', id],
    /** Search, suggestions, friends, requests, blocks and every profile. */
    people: ['people'],
    person: (id) => ['people', id],
    groups: ['groups'],
    group: (id) => ['groups', id],
    notifications: ['notifications'],
    hides: ['hides'],
};
