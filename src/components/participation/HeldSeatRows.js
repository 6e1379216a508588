import { isOpen } from '@turnout/rules/seats.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFreeSeat } from '../../hooks/participation/useHeldSeats';
import { plural } from '../../utils/words';
import { InlineNotice } from '../common/InlineNotice';
import { PersonRow } from '../common/PersonRow';
import { RoundIconButton } from '../common/RoundIconButton';

/** An activity's held seats: by name for hosts, and as a number for everyone else. */
export function HeldSeatRows({ activity }) {
    const free = useFreeSeat(activity);
    if (!activity.hosting) {
        const held = plural(
            activity.heldSeatCount,
            'seat is held for a guest',
            'seats are held for guests',
        );
        return <InlineNotice icon="bookmark-outline" message={`${held}.`} />;
    }
    return (
        <View style={styles.rows}>
            {activity.hosting.heldSeats.map((seat) => (
                <PersonRow
                    key={seat.id}
                    card
                    person={{ displayName: seat.name }}
                    subtitle="Held seat"
                    right={
                        isOpen(activity, new Date()) && (
                            <RoundIconButton
                                icon="close"
                                variant="quiet"
                                label={`Free the seat held for ${seat.name}`}
                                onPress={() => free(seat)}
                            />
                        )
                    }
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { gap: spacing.md },
});
