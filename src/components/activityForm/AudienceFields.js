import { visibilitiesFor } from '@turnout/rules/activities.js';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { VISIBILITIES } from '../../constants/visibilities';
import { toOptions } from '../../utils/options';
import { ChipsField } from '../common/ChipsField';

/** The group to post to, and the visibilities that go with having one or not. */
export function AudienceFields({ control, activity }) {
    const { setValue } = useFormContext();
    const [groupId, visibility] = useWatch({ control, name: ['groupId', 'visibility'] });
    const allowed = visibilitiesFor(groupId);
    const fits = allowed.includes(visibility);

    // A private choice that no longer fits gives way to the narrowest one that does.
    useEffect(() => {
        if (!fits) setValue('visibility', groupId ? 'group' : 'friends');
    }, [fits, groupId, setValue]);

    return (
        <>
            <ChipsField
                control={control}
                name="visibility"
                label="Who can see it"
                options={toOptions(VISIBILITIES).filter(({ value }) => allowed.includes(value))}
            />
        </>
    );
}
