import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useConfirm } from './useConfirm';

const DISCARD = {
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
};

/**
 * Asks before a changed form is left. Gives `leave(go)`, for after a save, which leaves unasked:
 * by calling `go`, or else by going back.
 */
export function useLeaveForm(form) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const [exit, setExit] = useState(null);

    usePreventRemove(form.formState.isDirty && !exit, async ({ data }) => {
        if (await confirm(DISCARD)) navigation.dispatch(data.action);
    });
    useEffect(() => {
        exit?.();
    }, [exit]);

    return (go = () => navigation.goBack()) => setExit(() => go);
}
