import { useEffect, useState } from 'react';
import { useActivityForm } from '../../hooks/activities/useActivityForm';
import { usePostActivity } from '../../hooks/activities/usePostActivity';
import { useOrigin } from '../../hooks/map/useOrigin';
import { useConfirm } from '../../hooks/useConfirm';
import { useMe } from '../../hooks/useMe';
import { newActivityValues, resumeDraft } from '../../utils/activityDefaults';
import { InlineNotice } from '../common/InlineNotice';
import { ActivityForm } from './ActivityForm';

const START_OVER = {
    title: 'Discard this draft?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    danger: true,
};

/** Starts from the draft or else from defaults, and keeps every change in the draft. */
export function NewActivityForm({ groupId, draft }) {
    const me = useMe();
    const origin = useOrigin();
    const confirm = useConfirm();
    const [defaults] = useState(() => newActivityValues({ me, origin, groupId, now: new Date() }));
    const form = useActivityForm(resumeDraft(draft.values, defaults));
    const saving = usePostActivity(form, draft);
    const { subscribe } = form;

    useEffect(() => {
        const callback = ({ values }) =>
            JSON.stringify(values) === JSON.stringify(defaults)
                ? draft.remove()
                : draft.keep(values);
        return subscribe({ formState: { values: true }, callback });
    }, [subscribe, defaults, draft]);

    async function startOver() {
        if (await confirm(START_OVER)) draft.startOver();
    }

    const notice = draft.values && (
        <InlineNotice
            icon="document-text-outline"
            message="Your draft was kept."
            action={{ label: 'Start over', onPress: startOver }}
        />
    );
    return <ActivityForm form={form} saving={saving} notice={notice} />;
}
