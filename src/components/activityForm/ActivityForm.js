import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { FaultyFieldsContext, useScrollToError } from '../../hooks/useScrollToError';
import { Screen } from '../common/Screen';
import { DetailsSection } from './DetailsSection';
import { MoreOptions } from './MoreOptions';
import { PaceSection } from './PaceSection';
import { RepeatSection } from './RepeatSection';
import { SaveBar } from './SaveBar';
import { WhatSection } from './WhatSection';
import { WhenSection } from './WhenSection';
import { WhereSection } from './WhereSection';
import { WhoSection } from './WhoSection';

/**
 * The screen that Create and Edit share. After a refused save it scrolls to the first error.
 * @param {object} props
 * @param {object} [props.activity] The one being edited.
 * @param {{ save: Function, isPending: boolean, error: ?Error }} props.saving
 * @param {React.ReactNode} [props.notice] Shown above the first card.
 */
export function ActivityForm({ form, activity, saving, notice }) {
    const { scrollView, content, faultyFields, scrollToError } = useScrollToError();
    const { control } = form;

    async function submit() {
        await form.handleSubmit(saving.save)();
        scrollToError();
    }

    return (
        <FormProvider {...form}>
            <Screen
                scroll
                title={activity ? 'Edit activity' : 'Create activity'}
                scrollProps={{ ref: scrollView }}
                footer={
                    <SaveBar label={activity ? 'Save' : 'Post'} saving={saving} onPress={submit} />
                }
            >
                <View ref={content} collapsable={false} style={styles.cards}>
                    {notice}
                    <FaultyFieldsContext value={faultyFields}>
                        <WhatSection control={control} />
                        <WhereSection control={control} />
                        <WhenSection control={control} />
                        {!activity && <RepeatSection control={control} />}
                        <PaceSection control={control} />
                        <WhoSection control={control} activity={activity} />
                        <DetailsSection control={control} />
                        <MoreOptions
                            control={control}
                            activity={activity}
                            onUnfold={(y) => scrollView.current.scrollTo({ y })}
                        />
                    </FaultyFieldsContext>
                </View>
            </Screen>
        </FormProvider>
    );
}

const styles = StyleSheet.create({
    cards: { gap: spacing.md },
});
