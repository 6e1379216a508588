import { PAGE_SIZE } from '@turnout/rules/paging.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useRollCall } from '../../hooks/participation/useRollCall';
import { describePart } from '../../utils/participation';
import { plural } from '../../utils/words';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PillButton } from '../common/PillButton';
import { RollCallRow } from './RollCallRow';
import { SearchableList } from './SearchableList';

function describeRest(expectedCount, absentCount) {
    if (expectedCount > 0) return `${expectedCount} still to come`;
    return absentCount > 0 ? plural(absentCount, 'no-show') : 'Everyone came';
}

/** The running head count, over everyone going and the guests in held seats. */
export function RollCallList({ activity }) {
    const { expectedCount, toggle, finish, isFinishing } = useRollCall(activity);
    const { presentCount, absentCount, heldSeats } = activity.hosting;
    const guests = heldSeats.map((seat) => (
        <RollCallRow
            key={seat.id}
            attendee={{ ...seat, displayName: seat.name }}
            subtitle="Held seat"
            onToggle={toggle}
        />
    ));

    return (
        <>
            <Card style={styles.count}>
                <View role="status" aria-live="polite" style={styles.words}>
                    <AppText variant="title">{`${presentCount} of ${activity.goingCount} here`}</AppText>
                    <AppText variant="small" tone="quiet">
                        {describeRest(expectedCount, absentCount)}
                    </AppText>
                </View>
                {expectedCount > 0 && (
                    <PillButton
                        small
                        variant="outlined"
                        label="Finish"
                        spokenLabel="Finish roll call"
                        loading={isFinishing}
                        onPress={finish}
                    />
                )}
            </Card>
            <SearchableList
                activityId={activity.id}
                name="participants"
                params={{ manage: true, limit: PAGE_SIZE.max }}
                searchLabel="Find a name"
                header={guests.length > 0 ? <View style={styles.guests}>{guests}</View> : null}
                renderItem={({ item }) => (
                    <RollCallRow
                        attendee={item}
                        subtitle={describePart(item, activity) || undefined}
                        onToggle={toggle}
                    />
                )}
            />
        </>
    );
}

const styles = StyleSheet.create({
    count: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: 0 },
    words: { flex: 1 },
    guests: { gap: spacing.md },
});
