import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Tappable } from '../common/Tappable';

const FOLDED_LINES = 4;
// More than fills those lines on the widest phone.
const LONG_TEXT = 240;

/** A long description starts folded, so that the activities below it stay within reach. */
export function GroupDescription({ text }) {
    const [unfolded, setUnfolded] = useState(false);
    const isLong = text.length > LONG_TEXT || text.split('\n').length > FOLDED_LINES;
    return (
        <View style={styles.frame}>
            <AppText numberOfLines={isLong && !unfolded ? FOLDED_LINES : undefined}>{text}</AppText>
            {isLong && (
                <Tappable
                    aria-expanded={unfolded}
                    onPress={() => setUnfolded(!unfolded)}
                    style={styles.toggle}
                >
                    <AppText variant="label" tone="primary">
                        {unfolded ? 'Show less' : 'Read more'}
                    </AppText>
                </Tappable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    toggle: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginBottom: -spacing.sm },
});
