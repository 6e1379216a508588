import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { RoundIconButton } from './RoundIconButton';

/** The gradient bar that Screen draws. Entries of `actions` that are false are left out. */
export function ScreenHeader({ title, back, actions = [] }) {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const goBack = back === true ? navigation.canGoBack() && (() => navigation.goBack()) : back;
    return (
        <BrandGradient style={{ paddingTop: insets.top }}>
            <View style={styles.bar}>
                {goBack && (
                    <RoundIconButton
                        icon="arrow-back"
                        label="Back"
                        variant="onGradient"
                        onPress={goBack}
                    />
                )}
                <AppText
                    role="heading"
                    variant="title"
                    tone="onGradient"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.4}
                    style={[styles.title, !goBack && styles.first]}
                >
                    {title}
                </AppText>
                {actions.filter(Boolean).map((action) => (
                    <RoundIconButton key={action.label} variant="onGradient" {...action} />
                ))}
            </View>
        </BrandGradient>
    );
}

const styles = StyleSheet.create({
    bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
    title: { flex: 1, marginHorizontal: spacing.xs },
    first: { marginLeft: 10 },
});
