import { getCalendarFile } from '../calendar';
import { shareFile } from './files';

/** A browser downloads the activity, for a calendar to import. */
export async function addToCalendar(activity) {
    const text = await getCalendarFile(activity.id);
    await shareFile({ name: 'turnout.ics', mimeType: 'text/calendar', text });
    return 'downloaded';
}
