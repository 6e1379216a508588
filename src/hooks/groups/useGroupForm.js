import { zodResolver } from '@hookform/resolvers/zod';
import { point } from '@turnout/rules/geo.js';
import { newGroup } from '@turnout/rules/groups.js';
import { useForm } from 'react-hook-form';
import { useLeaveForm } from '../useLeaveForm';
import { useGroupWrite } from './useGroupWrite';

const schema = newGroup.omit({ lat: true, lng: true }).extend({ area: point });

const toBody = ({ area, ...fields }) => ({ ...fields, ...area });

/**
 * The form behind GroupForm.
 * @param {object} options
 * @param {(fields: object, changes: object) => Promise<object>} options.save An edit sends only the
 *     changes, so that it cannot undo another moderator's.
 * @param {(group: object) => void} options.onSaved Leaves the screen.
 */
export function useGroupForm({ defaultValues, save, onSaved }) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues });
    const { dirtyFields } = form.formState;
    const leave = useLeaveForm(form);
    const write = useGroupWrite({
        form,
        mutationFn(values) {
            const changed = Object.entries(values).filter(([name]) => dirtyFields[name]);
            return save(toBody(values), toBody(Object.fromEntries(changed)));
        },
        onSuccess: (group) => leave(() => onSaved(group)),
    });

    return { form, save: write.run, isSaving: write.isPending };
}
