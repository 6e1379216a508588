import { profileSetup } from '@turnout/rules/people.js';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';
import { FormScreen } from '../../components/common/FormScreen';
import { ProfileFields } from '../../components/onboarding/ProfileFields';
import { RulesField } from '../../components/onboarding/RulesField';
import { useProfileForm } from '../../hooks/session/useProfileForm';
import { useSaveProfile } from '../../hooks/session/useSaveProfile';
import { useConfirm } from '../../hooks/useConfirm';
import { useSession } from '../../hooks/useSession';
import { suggestHandle } from '../../utils/suggestHandle';

const LEAVE_QUESTION = {
    title: 'Go back to Sign in?',
    message: "What you entered won't be saved.",
    confirmLabel: 'Go back',
};

export function ProfileSetupScreen() {
    const { signOut } = useSession();
    const confirm = useConfirm();
    const form = useProfileForm(profileSetup);
    const save = useSaveProfile(form);
    const suggestion = useRef('');
    const hasInput = Object.keys(form.formState.dirtyFields).length > 0;

    function suggestFrom(name) {
        const typedOwnHandle = !['', suggestion.current].includes(form.getValues('handle'));
        if (typedOwnHandle) return;
        suggestion.current = suggestHandle(name);
        form.setValue('handle', suggestion.current, { shouldValidate: form.formState.isSubmitted });
    }

    async function leave() {
        if (!hasInput || (await confirm(LEAVE_QUESTION))) signOut();
    }

    useEffect(() => {
        if (Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            leave();
            return true;
        });
        return () => subscription.remove();
    });

    return (
        <FormScreen
            title="Set up your profile"
            back={leave}
            form={form}
            submitLabel="Get started"
            isSaving={save.isPending}
            onSubmit={save.mutate}
        >
            <ProfileFields control={form.control} onChangeName={suggestFrom} />
            <RulesField control={form.control} name="acceptsRules" />
        </FormScreen>
    );
}
