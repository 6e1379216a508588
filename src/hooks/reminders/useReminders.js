import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { remindersFor } from '../../utils/reminders';
import { useForeground } from '../useForeground';
import { useParts } from '../useParts';
import { usePlansToRemindOf } from './usePlansToRemindOf';
import { useReminderSetting } from './useReminderSetting';

/** Keeps the phone's reminders in step with the person's plans, and opens the ones they tap. */
export function useReminders() {
    const { reminders } = useParts();
    const navigation = useNavigation();
    const inForeground = useForeground();
    const { isOn, neverAsked, turn } = useReminderSetting();
    const plans = usePlansToRemindOf();

    // The system's prompt makes most sense just after the first join or post.
    const shouldAsk = neverAsked && plans && remindersFor(plans).length > 0;
    useEffect(() => {
        if (shouldAsk) turn(true);
    }, [shouldAsk, turn]);

    // On foreground too: the time zone may have changed, and Android forgets alarms on a force stop.
    useEffect(() => {
        if (!inForeground) return;
        if (isOn === false) reminders.replaceAll([]);
        else if (isOn && plans) reminders.replaceAll(remindersFor(plans));
    }, [reminders, isOn, plans, inForeground]);

    useEffect(
        () => reminders.onOpen((activityId) => navigation.navigate('Activity', { activityId })),
        [reminders, navigation],
    );
}
