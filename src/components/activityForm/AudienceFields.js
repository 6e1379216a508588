import { visibilitiesFor } from '@turnout/rules/activities.js';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { VISIBILITIES } from '../../constants/visibilities';
import { useMyGroups } from '../../hooks/groups/useMyGroups';
import { toOptions } from '../../utils/options';
import { ChipsField } from '../common/ChipsField';
import { PickerField } from '../common/PickerField';

/** The chosen group stays on offer even where the host has left it, or the list has not loaded. */
function groupOptions(joined, { groupId, groupName }) {
    const isListed = !groupId || joined.some(({ id }) => id === groupId);
    const groups = isListed
        ? joined
        : [...joined, { id: groupId, name: groupName ?? 'This group' }];
    return groups.map(({ id, name }) => ({
        value: id,
        label: name,
        icon: VISIBILITIES.group.icon,
    }));
}

/** The group to post to, and the visibilities that go with having one or not. */
export function AudienceFields({ control, activity }) {
    const { setValue } = useFormContext();
    const [groupId, visibility] = useWatch({ control, name: ['groupId', 'visibility'] });
    const groups = groupOptions(useMyGroups().joined, { ...activity, groupId });
    const allowed = visibilitiesFor(groupId);
    const fits = allowed.includes(visibility);

    // A private choice that no longer fits gives way to the narrowest one that does.
    useEffect(() => {
        if (!fits) setValue('visibility', groupId ? 'group' : 'friends');
    }, [fits, groupId, setValue]);

    return (
        <>
            {groups.length > 0 && (
                <PickerField
                    control={control}
                    name="groupId"
                    label="Group"
                    options={[{ value: null, label: 'No group' }, ...groups]}
                />
            )}
            <ChipsField
                control={control}
                name="visibility"
                label="Who can see it"
                options={toOptions(VISIBILITIES).filter(({ value }) => allowed.includes(value))}
            />
        </>
    );
}
