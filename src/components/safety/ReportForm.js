import { zodResolver } from '@hookform/resolvers/zod';
import { REPORT_NOTE_LENGTH, reportInput } from '@turnout/rules/reports.js';
import { useForm } from 'react-hook-form';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { useWrite } from '../../hooks/useWrite';
import { sendReport } from '../../services/reports';
import { AppText } from '../common/AppText';
import { FormScreen } from '../common/FormScreen';
import { InlineNotice } from '../common/InlineNotice';
import { TextField } from '../common/TextField';
import { ReasonField } from './ReasonField';

export function ReportForm({ title, target: { targetType, targetId, name }, onSent }) {
    const form = useForm({
        resolver: zodResolver(reportInput),
        defaultValues: { targetType, targetId, reason: null, note: '' },
    });
    const send = useWrite({ mutationFn: sendReport, onSuccess: onSent });
    useLeaveForm(form);

    return (
        <FormScreen
            title={title}
            form={form}
            submitLabel="Send report"
            isSaving={send.isPending}
            onSubmit={send.mutate}
        >
            <AppText variant="title" numberOfLines={2}>
                {name}
            </AppText>
            <ReasonField control={form.control} name="reason" />
            <TextField
                multiline
                control={form.control}
                name="note"
                label="Details (optional)"
                placeholder="What happened, and when?"
                limit={REPORT_NOTE_LENGTH.max}
            />
            <InlineNotice
                icon="shield-checkmark"
                message="Only Turnout staff see who sent a report. If anyone is in danger, call your local emergency number first."
            />
        </FormScreen>
    );
}
