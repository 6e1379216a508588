import { calendarEntry } from '@turnout/rules/calendar.js';
import { LINK_PREFIX } from '@turnout/rules/links.js';
// The newer API opens the same dialog only from a calendar, and getting one takes a permission.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const dialogNeedsPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

/**
 * Opens the system's new-event dialog, filled in.
 * @returns {Promise<string>} 'denied', or what the person did. Only iOS can tell that they 'saved'.
 */
export async function addToCalendar(activity) {
    if (dialogNeedsPermission() && !(await requestCalendarPermissionsAsync()).granted) {
        return 'denied';
    }
    const entry = calendarEntry(activity, `${LINK_PREFIX}activities/${activity.id}`);
    return (await createEventInCalendarAsync(entry)).action;
}
