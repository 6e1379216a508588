import { GROUP_LIMITS } from '@turnout/rules/groups.js';
import { useWatch } from 'react-hook-form';
import { GROUP_TYPES } from '../../constants/groups';
import { useGroupForm } from '../../hooks/groups/useGroupForm';
import { useOrigin } from '../../hooks/map/useOrigin';
import { toOptions } from '../../utils/options';
import { ChipsField } from '../common/ChipsField';
import { FormScreen } from '../common/FormScreen';
import { InlineNotice } from '../common/InlineNotice';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';
import { PinField } from '../map/PinField';

/** The screen that creates or edits a group. Other props go to `useGroupForm`. */
export function GroupForm({ title, submitLabel, ...options }) {
    const { point } = useOrigin();
    const { form, save, isSaving } = useGroupForm(options);
    const { control } = form;
    const type = useWatch({ control, name: 'type' });
    const opensUp = type === 'open' && options.defaultValues.type === 'moderated';

    return (
        <FormScreen
            title={title}
            form={form}
            submitLabel={submitLabel}
            isSaving={isSaving}
            onSubmit={save}
        >
            <SectionCard title="About" icon="people-outline">
                <TextField
                    control={control}
                    name="name"
                    label="Name"
                    placeholder="Riverside Run Club"
                    autoCapitalize="words"
                    limit={GROUP_LIMITS.name.max}
                />
                <TextField
                    multiline
                    control={control}
                    name="description"
                    label="Description"
                    placeholder="Who it is for, and when you usually meet"
                    limit={GROUP_LIMITS.description.max}
                />
                <ChipsField
                    control={control}
                    name="type"
                    label="Who can join"
                    options={toOptions(GROUP_TYPES)}
                />
                {opensUp && (
                    <InlineNotice
                        tone="warning"
                        message="Anyone will be able to join and see group-only activities. People who are waiting get in, unless they were removed."
                    />
                )}
            </SectionCard>
            <SectionCard title="Where" icon="location-outline">
                <PinField
                    control={control}
                    name="area"
                    label="Area"
                    hint="Tap where you usually meet. Everyone can see this."
                    near={point}
                />
            </SectionCard>
        </FormScreen>
    );
}
