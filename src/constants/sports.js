/** Icons are MaterialCommunityIcons. Each colour carries white text at 4.5:1 or better. */
export const SPORTS = {
    run: { label: 'Run', icon: 'run', color: '#D81B60' },
    hike: { label: 'Hike', icon: 'hiking', color: '#2E7D32' },
    walk: { label: 'Walk', icon: 'walk', color: '#00796B' },
    cycling: { label: 'Cycling', icon: 'bike', color: '#1565C0' },
    tennis: { label: 'Tennis', icon: 'tennis', color: '#6B7500' },
    padel: { label: 'Padel', icon: 'racquetball', color: '#C2410C' },
    badminton: { label: 'Badminton', icon: 'badminton', color: '#8E24AA' },
    pickleball: { label: 'Pickleball', icon: 'table-tennis', color: '#9A6200' },
    other: { label: 'Other', icon: 'heart-pulse', color: '#546E7A' },
};
