/** `tone` names a theme colour, so that it suits light and dark alike. */
export const PACE_LEVELS = {
    easy: { label: 'Easy', icon: 'speedometer-slow', tone: 'success' },
    moderate: { label: 'Moderate', icon: 'speedometer-medium', tone: 'warning' },
    hard: { label: 'Hard', icon: 'fire', tone: 'error' },
};
