import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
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

const SECTIONS = [
    { Section: WhatSection, fields: ['sport', 'otherLabel', 'title'] },
    { Section: WhereSection, fields: ['placeLabel', 'pin'] },
    { Section: WhenSection, fields: ['startAt', 'durationMin'] },
    { Section: RepeatSection, fields: ['recurrence'], newOnly: true },
    { Section: PaceSection, fields: ['paceLevel', 'paceText'] },
    { Section: WhoSection, fields: ['groupId', 'visibility', 'capacity'] },
    { Section: DetailsSection, fields: ['description', 'photoUrls'] },
    { Section: MoreOptions, fields: ['paceGroups', 'routeId'] },
];

/**
 * The screen that Create and Edit share. After a refused save it scrolls to the first error.
 * @param {object} props
 * @param {object} [props.activity] The one being edited.
 * @param {{ save: Function, isPending: boolean, error: ?Error }} props.saving
 * @param {React.ReactNode} [props.notice] Shown above the first card.
 */
export function ActivityForm({ form, activity, saving, notice }) {
    const scrollView = useRef(null);
    const content = useRef(null);
    const cards = useRef([]);
    const sections = SECTIONS.filter(({ newOnly }) => !(newOnly && activity));

    async function submit() {
        await form.handleSubmit(saving.save)();
        const index = sections.findIndex(({ fields }) =>
            fields.some((name) => form.getFieldState(name).invalid),
        );
        cards.current[index]?.measureLayout(content.current, (_x, y) =>
            scrollView.current.scrollTo({ y }),
        );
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
                    {sections.map(({ Section, fields }, index) => (
                        <View
                            key={fields[0]}
                            ref={(card) => {
                                cards.current[index] = card;
                            }}
                            collapsable={false}
                        >
                            <Section control={form.control} activity={activity} />
                        </View>
                    ))}
                </View>
            </Screen>
        </FormProvider>
    );
}

const styles = StyleSheet.create({
    cards: { gap: spacing.md },
});
