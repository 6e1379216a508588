import { zodResolver } from '@hookform/resolvers/zod';
import { REPORT_NOTE_LENGTH, reportInput } from '@turnout/rules/reports.js';
import { useForm } from 'react-hook-form';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { useWrite } from '../../hooks/useWrite';
import { sendReport } from '../../services/reports';
import { AppText } from '../common/AppText';
import { InlineNotice } from '../common/InlineNotice';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { ReasonField } from './ReasonField';

export function ReportForm({ title, target: { targetType, targetId, name }, onSent }) {
    const form = useForm({
        resolver: zodResolver(reportInput),
        defaultValues: { targetType, targetId, reason: null, note: '' },
    });
    const send = useWrite({ mutationFn: sendReport, onSuccess: onSent });
    const submit = form.handleSubmit((report) => send.mutate(report));
    useLeaveForm(form);

    return (
        <Screen
            scroll
            title={title}
            footer={<PillButton wide label="Send report" loading={send.isPending} onPress={submit} />}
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
        </Screen>
    );
}
