import { profile } from '@turnout/rules/people.js';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/common/Screen';
import { ProfileFields } from '../../components/onboarding/ProfileFields';
import { useProfileForm } from '../../hooks/session/useProfileForm';
import { useSaveProfile } from '../../hooks/session/useSaveProfile';
import { useLeaveForm } from '../../hooks/useLeaveForm';

export function EditProfileScreen() {
    const form = useProfileForm(profile);
    const save = useSaveProfile(form);
    const leave = useLeaveForm(form);
    const submit = form.handleSubmit((changes) =>
        save.mutate(changes, { onSuccess: () => leave() }),
    );

    return (
        <Screen
            scroll
            title="Edit profile"
            footer={<PillButton wide label="Save" loading={save.isPending} onPress={submit} />}
        >
            <ProfileFields control={form.control} />
        </Screen>
    );
}
