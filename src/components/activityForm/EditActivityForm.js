import { useState } from 'react';
import { useActivityForm } from '../../hooks/activities/useActivityForm';
import { useEditActivity } from '../../hooks/activities/useEditActivity';
import { toFormValues } from '../../utils/activityForm';
import { ActivityForm } from './ActivityForm';

export function EditActivityForm({ activity: latest }) {
    // Changes are measured from the activity as it was opened, so that they never undo another host's.
    const [activity] = useState(latest);
    const form = useActivityForm(toFormValues(activity), activity);
    const saving = useEditActivity(form, activity);
    return <ActivityForm form={form} activity={activity} saving={saving} />;
}
