import { ACTIVITY_LIMITS } from '@turnout/rules/activities.js';
import { useWatch } from 'react-hook-form';
import { VISIBILITIES } from '../../constants/visibilities';
import { useSuggestion } from '../../hooks/activities/useSuggestion';
import { suggestCapacity } from '../../utils/activityDefaults';
import { FactPill } from '../common/FactPill';
import { FieldFrame } from '../common/FieldFrame';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';
import { AudienceFields } from './AudienceFields';

const { min, max } = ACTIVITY_LIMITS.capacity;

export function WhoSection({ control, activity }) {
    const sport = useWatch({ control, name: 'sport' });
    useSuggestion('capacity', activity ? null : suggestCapacity(sport));

    return (
        <SectionCard title="Who" icon="people-outline">
            {!activity || activity.myRole === 'host' ? (
                <AudienceFields control={control} activity={activity} />
            ) : (
                <FieldFrame label="Who can see it" hint="Only the host can change this.">
                    <FactPill {...VISIBILITIES[activity.visibility]} />
                </FieldFrame>
            )}
            <TextField
                control={control}
                name="capacity"
                label="Capacity"
                placeholder="No limit"
                hint={`${min} to ${max} people, counting the host. Leave it blank for no limit.`}
                inputMode="numeric"
            />
        </SectionCard>
    );
}
