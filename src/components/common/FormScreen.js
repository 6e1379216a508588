import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { FaultyFieldsContext, useScrollToError } from '../../hooks/useScrollToError';
import { PillButton } from './PillButton';
import { Screen } from './Screen';

/**
 * A Screen of fields above one pinned button. A refused form scrolls to its first error.
 * @param {object} props
 * @param {object} props.form What `useForm` gives.
 * @param {(values: object) => void} props.onSubmit Called once the values are valid.
 * @param {(submit: Function) => React.ReactNode} [props.renderFooter] Replaces the button.
 * @param {object} [props.ref] Gets `scrollTo(y)`.
 */
export function FormScreen({
    form,
    submitLabel,
    isSaving,
    onSubmit,
    renderFooter,
    ref,
    children,
    ...screen
}) {
    const { scrollView, content, faultyFields, scrollToError } = useScrollToError();
    const online = useOnline();
    useImperativeHandle(ref, () => ({ scrollTo: (y) => scrollView.current.scrollTo({ y }) }));

    async function submit() {
        await form.handleSubmit((values) => onSubmit(values))();
        scrollToError();
    }

    return (
        <Screen
            scroll
            scrollProps={{ ref: scrollView }}
            footer={
                renderFooter?.(submit) ?? (
                    <PillButton
                        wide
                        label={submitLabel}
                        loading={isSaving}
                        disabled={!online}
                        onPress={submit}
                    />
                )
            }
            {...screen}
        >
            <View ref={content} collapsable={false} style={styles.fields}>
                <FaultyFieldsContext value={faultyFields}>{children}</FaultyFieldsContext>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    fields: { gap: spacing.lg },
});
