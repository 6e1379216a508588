import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Tappable } from './Tappable';

/**
 * A person in a list.
 * @param {object} props
 * @param {string} [props.subtitle] Replaces the handle.
 * @param {string} [props.note] A third, pink line, such as why they are suggested.
 * @param {React.ReactNode} [props.right] A control beside the name.
 * @param {React.ReactNode} [props.children] Pills for a row below; give them `grow`.
 * @param {boolean} [props.card] Draws the row on a card of its own.
 */
export function PersonRow({ person, subtitle, note, onPress, right, card = false, children }) {
    const largeText = useLargeText();
    const Frame = card ? Card : View;
    const Identity = onPress ? Tappable : View;
    return (
        <Frame style={styles.frame}>
            <View style={styles.row}>
                <Identity onPress={onPress} style={[styles.identity, largeText && styles.wide]}>
                    <Avatar person={person} />
                    <View style={styles.names}>
                        <AppText variant="strong" numberOfLines={2}>
                            {person.displayName}
                        </AppText>
                        <AppText variant="small" tone="quiet" numberOfLines={subtitle ? 2 : 1}>
                            {subtitle ?? `@${person.handle}`}
                        </AppText>
                        {note ? (
                            <AppText variant="tag" tone="onTint" numberOfLines={2}>
                                {note}
                            </AppText>
                        ) : null}
                    </View>
                </Identity>
                {right ? <View style={styles.controls}>{right}</View> : null}
            </View>
            {children ? <View style={styles.row}>{children}</View> : null}
        </Frame>
    );
}

const styles = StyleSheet.create({
    frame: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    wide: { minWidth: '70%' },
    names: { flex: 1 },
    controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
