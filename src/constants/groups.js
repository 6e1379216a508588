export const GROUP_TYPES = {
    open: {
        label: 'Open',
        icon: 'lock-open-outline',
        hint: 'Anyone can join, and see who is in it.',
    },
    moderated: {
        label: 'Moderated',
        icon: 'shield-checkmark-outline',
        hint: 'People ask to join, and only members see who is in it.',
    },
};

export const GROUP_ROLES = {
    owner: { label: 'Owner', icon: 'ribbon-outline' },
    moderator: { label: 'Moderator', icon: 'shield-half-outline' },
    member: { label: 'Member', icon: 'checkmark' },
};
