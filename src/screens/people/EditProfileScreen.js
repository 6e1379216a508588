import { profile } from '@turnout/rules/people.js';
import { FormScreen } from '../../components/common/FormScreen';
import { ProfileFields } from '../../components/onboarding/ProfileFields';
import { useProfileForm } from '../../hooks/session/useProfileForm';
import { useSaveProfile } from '../../hooks/session/useSaveProfile';
import { useLeaveForm } from '../../hooks/useLeaveForm';

export function EditProfileScreen() {
    const form = useProfileForm(profile);
    const save = useSaveProfile(form);
    const leave = useLeaveForm(form);

    return (
        <FormScreen
            title="Edit profile"
            form={form}
            submitLabel="Save"
            isSaving={save.isPending}
            onSubmit={(changes) => save.mutate(changes, { onSuccess: () => leave() })}
        >
            <ProfileFields control={form.control} />
        </FormScreen>
    );
}
