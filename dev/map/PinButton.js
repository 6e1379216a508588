import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/common/AppText';
import { Icon } from '../../src/components/common/Icon';
import { Tappable } from '../../src/components/common/Tappable';
import { PIN } from '../../src/constants/map';
import { SPORTS } from '../../src/constants/sports';
import { radius, TOUCH_TARGET } from '../../src/constants/theme';
import { useAppTheme } from '../../src/hooks/useAppTheme';

/** A pin or a cluster. It is not drawn again as the map moves, only carried along. */
export const PinButton = memo(function PinButton({ feature, onPress }) {
    const { colors } = useAppTheme();
    const { sport, count } = feature.properties;
    const isOne = count === 1;
    const paint = isOne
        ? { backgroundColor: SPORTS[sport].color, borderColor: colors.onGradient }
        : { backgroundColor: colors.card, borderColor: colors.brand };
    return (
        <Tappable
            label={isOne ? `${SPORTS[sport].label} pin` : `${count} activities here`}
            onPress={() => onPress(feature)}
            style={styles.target}
        >
            <View style={[styles.disc, paint]}>
                {isOne ? (
                    <Icon name={SPORTS[sport].icon} size={PIN.iconSize} tone="onGradient" />
                ) : (
                    <AppText
                        variant={count < 1000 ? 'label' : 'tag'}
                        tone="onTint"
                        allowFontScaling={false}
                    >
                        {count}
                    </AppText>
                )}
            </View>
        </Tappable>
    );
});

const styles = StyleSheet.create({
    target: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        padding: TOUCH_TARGET / 2 - PIN.radius - PIN.ring,
    },
    disc: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: PIN.ring,
        boxShadow: '0px 1px 4px rgba(0, 0, 0, 0.3)',
    },
});
