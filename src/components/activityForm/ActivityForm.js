import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen } from '../common/FormScreen';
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
 * The screen that Create and Edit share.
 * @param {object} props
 * @param {object} [props.activity] The one being edited.
 * @param {{ save: Function, isPending: boolean, error: ?Error }} props.saving
 * @param {React.ReactNode} [props.notice] Shown above the first card.
 */
export function ActivityForm({ form, activity, saving, notice }) {
    const screen = useRef(null);
    const { control } = form;
    return (
        <FormProvider {...form}>
            <FormScreen
                ref={screen}
                title={activity ? 'Edit activity' : 'Create activity'}
                form={form}
                onSubmit={saving.save}
                renderFooter={(submit) => (
                    <SaveBar label={activity ? 'Save' : 'Post'} saving={saving} onPress={submit} />
                )}
            >
                {notice}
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
                    onUnfold={(top) => screen.current.scrollTo(top)}
                />
            </FormScreen>
        </FormProvider>
    );
}
