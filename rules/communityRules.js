export const COMMUNITY_RULES = [
    { title: 'Be kind', detail: 'No harassment, hate, threats or sexual content.' },
    {
        title: 'Be real',
        detail: 'Use your own name, and post only activities that you mean to hold. No spam.',
    },
    {
        title: 'Show up',
        detail: 'If you cannot make it, leave early so that someone else gets the seat.',
    },
    {
        title: 'Look out for each other',
        detail: 'Be honest about pace and risk, and report anything unsafe.',
    },
];
