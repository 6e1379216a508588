// Between the form's values, which are what a person typed, and the fields that the server takes.
import { newActivity, PAST_START } from '@turnout/rules/activities.js';
import { untilDateProblem } from '@turnout/rules/series.js';
import { DISTANCE_SPORTS } from '@turnout/rules/sports.js';
import { z } from 'zod';
import { deviceTimeZone, toDayString } from './times';

export function toFormValues(activity) {
    return {
        sport: activity.sport,
        otherLabel: activity.otherLabel ?? '',
        title: activity.title,
        description: activity.description ?? '',
        startAt: activity.startAt,
        durationMin: activity.durationMin,
        pin: { lat: activity.lat, lng: activity.lng },
        placeLabel: activity.placeLabel,
        paceLevel: activity.paceLevel,
        paceText: activity.paceText ?? '',
        capacity: String(activity.capacity ?? ''),
        groupId: activity.groupId,
        visibility: activity.visibility,
        needsApproval: activity.needsApproval,
        photoUrls: activity.photoUrls,
        routeId: activity.routeId,
        paceGroups: activity.paceGroups.map(({ id, label, pace, leader }) => ({
            id,
            label,
            pace,
            leaderId: leader?.id,
        })),
    };
}

/** Leaves out what the form is not showing, so that a hidden field can never hold it up. */
function toFields({ pin, capacity, repeats, ...values }) {
    return {
        ...values,
        ...pin,
        otherLabel: values.sport === 'other' ? values.otherLabel : null,
        capacity: capacity.trim() === '' ? null : Number(capacity.normalize('NFKC')),
        ...(!DISTANCE_SPORTS.includes(values.sport) && { paceGroups: [], routeId: null }),
        recurrence: repeats ? values.recurrence : undefined,
        timeZone: deviceTimeZone(),
    };
}

/** Turns the form's values into the server's fields. An edit may keep a start that has passed. */
export function activityFormSchema(keptStartAt) {
    const checked = newActivity.superRefine(({ startAt, recurrence }, context) => {
        const refuse = (path, message) => context.addIssue({ code: 'custom', path, message });
        const now = new Date();
        if (startAt !== keptStartAt && new Date(startAt) <= now)
            return refuse(['startAt'], PAST_START);

        const days = { firstDate: toDayString(startAt), today: toDayString(now) };
        const problem = recurrence?.weekdays.length > 0 && untilDateProblem(recurrence, days);
        if (problem) refuse(['recurrence', 'untilDate'], problem);
    });
    return z.preprocess(toFields, checked);
}

/** The fields that differ from the activity's own. */
export function changedFields(activity, fields) {
    const before = newActivity.parse(toFields(toFormValues(activity)));
    const differs = ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]);
    const changes = Object.fromEntries(Object.entries(fields).filter(differs));
    // Later dates may have a pin of their own, and half of this one would put them somewhere else.
    return 'lat' in changes || 'lng' in changes
        ? { ...changes, lat: fields.lat, lng: fields.lng }
        : changes;
}
