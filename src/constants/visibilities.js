export const VISIBILITIES = {
    public: {
        label: 'Everyone',
        icon: 'earth-outline',
        hint: 'Anyone on Turnout can find it and join.',
    },
    friends_of_friends: {
        label: 'Friends of friends',
        icon: 'git-network-outline',
        hint: 'Your friends and their friends can see it.',
    },
    friends: {
        label: 'Friends only',
        icon: 'people-outline',
        hint: 'Only your friends can see it.',
    },
    group: {
        label: 'Group only',
        icon: 'people-circle-outline',
        hint: 'Only members of the group can see it.',
    },
};
