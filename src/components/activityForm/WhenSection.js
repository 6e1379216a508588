import { endOf } from '@turnout/rules/activities.js';
import { isSameDay } from 'date-fns/isSameDay';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../hooks/useToday';
import { formatClock, formatDayAndClock, formatMinutes } from '../../utils/times';
import { DateField } from '../common/DateField';
import { SectionCard } from '../common/SectionCard';
import { SliderField } from '../common/SliderField';
import { FieldPair } from './FieldPair';

const DURATIONS_IN_HOURS = [0.25, 0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 24, 48];
const DURATIONS = DURATIONS_IN_HOURS.map((hours) => hours * 60);

export function WhenSection({ control }) {
    const today = useToday();
    const [startAt, durationMin] = useWatch({ control, name: ['startAt', 'durationMin'] });
    const end = endOf({ startAt, durationMin });
    return (
        <SectionCard title="When" icon="calendar-outline">
            <FieldPair>
                <DateField
                    hideError
                    control={control}
                    name="startAt"
                    label="Date"
                    min={new Date(today)}
                />
                <DateField control={control} name="startAt" label="Start time" mode="time" />
            </FieldPair>
            <SliderField
                control={control}
                name="durationMin"
                label="Duration"
                steps={DURATIONS}
                format={formatMinutes}
                hint={
                    isSameDay(startAt, end)
                        ? `Ends at ${formatClock(end)}`
                        : `Ends ${formatDayAndClock(end)}`
                }
            />
        </SectionCard>
    );
}
