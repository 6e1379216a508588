import { useLiveEvents } from '../../hooks/notifications/useLiveEvents';
import { usePushChannel } from '../../hooks/notifications/usePushChannel';
import { useReminders } from '../../hooks/reminders/useReminders';

/** Draws nothing. As a component of its own, its updates do not render the navigator again. */
export function BackgroundWork() {
    useLiveEvents();
    usePushChannel();
    useReminders();
    return null;
}
