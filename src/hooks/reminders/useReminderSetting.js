import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { accountStorage } from '../../services/accountStorage';
import { useParts } from '../useParts';

const KEY = 'reminderSetting';

/**
 * Whether this device shows reminders, which takes both the person's wish and the system's leave.
 * `turn(on)` asks for that leave where it can, and resolves to whether reminders are then on.
 */
export function useReminderSetting() {
    const { reminders } = useParts();
    // As a query it is read again on foreground, after a visit to the phone's settings.
    const { data, refetch } = useQuery({
        queryKey: [KEY],
        networkMode: 'always',
        async queryFn() {
            const wish = await accountStorage.getItem(KEY);
            const isOn = wish !== 'off' && (await reminders.isAllowed({ ask: false }));
            return { isOn, neverAsked: wish === null };
        },
    });

    const turn = useCallback(
        async (on) => {
            await accountStorage.setItem(KEY, on ? 'on' : 'off');
            const isOn = on && (await reminders.isAllowed({ ask: true }));
            await refetch();
            return isOn;
        },
        [reminders, refetch],
    );

    return { ...data, turn };
}
