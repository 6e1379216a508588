import { PARTICIPATION_LIMITS } from '@turnout/rules/participation.js';
import { useFieldArray } from 'react-hook-form';
import { usePossibleLeaders } from '../../hooks/participation/usePossibleLeaders';
import { FieldFrame } from '../common/FieldFrame';
import { PillButton } from '../common/PillButton';
import { PaceGroupFields } from './PaceGroupFields';

/** A form's list of pace groups. With `activityId`, anyone going to it can be made a leader. */
export function PaceGroupsField({ control, name, activityId }) {
    const { fields, append, remove } = useFieldArray({ control, name });
    const people = usePossibleLeaders(activityId);
    const leaders = [
        { value: null, label: 'No leader' },
        ...people.map(({ id, displayName }) => ({ value: id, label: displayName })),
    ];
    return (
        <FieldFrame label="Pace groups" hint="People pick one when they join.">
            {fields.map((field, index) => (
                <PaceGroupFields
                    key={field.id}
                    control={control}
                    name={`${name}.${index}`}
                    title={`Pace group ${index + 1}`}
                    leaders={leaders}
                    onRemove={() => remove(index)}
                />
            ))}
            {fields.length < PARTICIPATION_LIMITS.paceGroups.max && (
                <PillButton
                    variant="tinted"
                    icon="add"
                    label="Add pace group"
                    onPress={() => append({ label: '', pace: '', leaderId: null })}
                />
            )}
        </FieldFrame>
    );
}
