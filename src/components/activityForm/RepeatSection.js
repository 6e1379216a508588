import { latestUntilDate } from '@turnout/rules/series.js';
import { parseISO } from 'date-fns/parseISO';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { WEEKDAYS } from '../../constants/weekdays';
import { useSuggestion } from '../../hooks/activities/useSuggestion';
import { useToday } from '../../hooks/useToday';
import { suggestRecurrence } from '../../utils/activityDefaults';
import { toDayString } from '../../utils/times';
import { Card } from '../common/Card';
import { ChipsField } from '../common/ChipsField';
import { DateField } from '../common/DateField';
import { SwitchField } from '../common/SwitchField';
import { SeriesPreview } from '../series/SeriesPreview';

export function RepeatSection({ control }) {
    const today = useToday();
    const [startAt, repeats, recurrence] = useWatch({
        control,
        name: ['startAt', 'repeats', 'recurrence'],
    });
    const suggested = suggestRecurrence(startAt, today);
    useSuggestion('recurrence.weekdays', suggested.weekdays);
    useSuggestion('recurrence.untilDate', suggested.untilDate);

    return (
        <Card style={styles.card}>
            <SwitchField control={control} name="repeats" icon="repeat" label="Repeat weekly" />
            {repeats && (
                <View style={styles.fields}>
                    <ChipsField
                        multiple
                        control={control}
                        name="recurrence.weekdays"
                        label="Days"
                        options={WEEKDAYS}
                    />
                    <DateField
                        control={control}
                        name="recurrence.untilDate"
                        label="Until"
                        mode="day"
                        min={new Date(today)}
                        max={parseISO(latestUntilDate(toDayString(today)))}
                    />
                    <SeriesPreview
                        firstDate={toDayString(startAt)}
                        today={toDayString(today)}
                        recurrence={recurrence}
                    />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.xs },
    fields: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
