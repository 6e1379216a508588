/** How many days each thing is kept before a job removes it. The privacy page quotes these. */
export const KEPT_DAYS = {
    idleSession: 90,
    notification: 180,
    unattachedPhoto: 1,
    // Time to finish a draft.
    unattachedTrack: 7,
    idempotencyKey: 7,
};
