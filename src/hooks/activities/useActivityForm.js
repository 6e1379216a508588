import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { activityFormSchema } from '../../utils/activityForm';

/** The form for a new activity, or for an edit of `activity`. It submits the server's fields. */
export function useActivityForm(defaultValues, activity) {
    return useForm({ defaultValues, resolver: zodResolver(activityFormSchema(activity?.startAt)) });
}
