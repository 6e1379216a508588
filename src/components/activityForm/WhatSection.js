import { ACTIVITY_LIMITS } from '@turnout/rules/activities.js';
import { useWatch } from 'react-hook-form';
import { SPORTS } from '../../constants/sports';
import { useSuggestion } from '../../hooks/activities/useSuggestion';
import { suggestTitle } from '../../utils/activityDefaults';
import { toOptions } from '../../utils/options';
import { PickerField } from '../common/PickerField';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';

const SPORT_OPTIONS = toOptions(SPORTS);

export function WhatSection({ control }) {
    const [sport, title] = useWatch({ control, name: ['sport', 'title'] });
    const suggestedTitle = useWatch({ control, compute: suggestTitle });
    useSuggestion('title', suggestedTitle);

    return (
        <SectionCard title="What" icon="flash-outline">
            <PickerField control={control} name="sport" label="Sport" options={SPORT_OPTIONS} />
            {sport === 'other' && (
                <TextField
                    control={control}
                    name="otherLabel"
                    label="Kind of activity"
                    placeholder="Yoga, frisbee, swimming…"
                    limit={ACTIVITY_LIMITS.otherLabel.max}
                />
            )}
            <TextField
                control={control}
                name="title"
                label="Title"
                limit={ACTIVITY_LIMITS.title.max}
                selectTextOnFocus={title === suggestedTitle}
            />
        </SectionCard>
    );
}
