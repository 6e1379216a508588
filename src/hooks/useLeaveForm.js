import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useConfirm } from './useConfirm';

const DISCARD = {
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
};

/** Asks before a changed form is left. Gives a function that goes back unasked, for after a save. */
export function useLeaveForm(form) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const [saved, setSaved] = useState(false);

    usePreventRemove(form.formState.isDirty && !saved, async ({ data }) => {
        if (await confirm(DISCARD)) navigation.dispatch(data.action);
    });
    useEffect(() => {
        if (saved) navigation.goBack();
    }, [saved, navigation]);

    return () => setSaved(true);
}
