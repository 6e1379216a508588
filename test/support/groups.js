/** An open group in the owner's home area. `members` join it, approved where they need to be. */
export async function createGroup(owner, { members = [], ...fields } = {}) {
    const group = await owner.post('/groups', {
        name: 'Lakefront Runners',
        description: 'Easy miles by the water.',
        type: 'open',
        lat: owner.homeLat,
        lng: owner.homeLng,
        ...fields,
    });
    for (const member of members) {
        const { myStatus } = await member.post(`/groups/${group.id}/join`);
        if (myStatus === 'requested')
            await owner.post(`/groups/${group.id}/members/${member.id}/approve`);
    }
    return group;
}

export const groupPath = ({ id }, ...rest) => ['/groups', id, ...rest].join('/');

export const appointModerator = (owner, group, member) =>
    owner.patch(groupPath(group, 'members', member.id), { role: 'moderator' });
