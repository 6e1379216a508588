import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useConfirm } from '../../hooks/useConfirm';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

/**
 * An open sheet that asks for one piece of text. Closing it with something typed asks first.
 * @param {object} props
 * @param {object} props.field TextField props.
 * @param {object} props.button PillButton props.
 */
export function OneFieldSheet({ title, schema, field, button, onSubmit, onClose }) {
    const confirm = useConfirm();
    const { control, getValues, handleSubmit } = useForm({
        defaultValues: { [field.name]: '' },
        resolver: zodResolver(schema),
    });
    const submit = handleSubmit((values) => onSubmit(values));

    async function close() {
        const mayClose =
            getValues(field.name).trim() === '' ||
            (await confirm({
                title: 'Discard what you typed?',
                confirmLabel: 'Discard',
                cancelLabel: 'Keep writing',
                danger: true,
            }));
        if (mayClose) onClose();
    }

    return (
        <Sheet
            visible
            title={title}
            onClose={close}
            footer={<PillButton wide onPress={submit} {...button} />}
        >
            <TextField
                control={control}
                onSubmitEditing={field.multiline ? undefined : submit}
                {...field}
            />
        </Sheet>
    );
}
