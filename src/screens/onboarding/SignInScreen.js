import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { BrandGradient } from '../../components/common/BrandGradient';
import { InlineNotice } from '../../components/common/InlineNotice';
import { PillButton } from '../../components/common/PillButton';
import { SportsOrbit } from '../../components/onboarding/SportsOrbit';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useSession } from '../../hooks/useSession';
import { ApiError } from '../../services/ApiError';

const SMALLEST_ORBIT = 96;

const explain = (error) =>
    error instanceof ApiError ? error.message : "Google sign-in didn't work. Try again.";

export function SignInScreen() {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    const [orbitSize, setOrbitSize] = useState(SMALLEST_ORBIT);
    const { signIn } = useSession();
    const { mutate, error, isPending } = useMutation({ mutationFn: signIn });
    const start = () => mutate();

    return (
        <BrandGradient style={styles.fill}>
            <StatusBar style="light" />
            <ScrollView bounces={false} contentContainerStyle={styles.page}>
                <View style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
                    <View
                        style={[styles.stage, { maxHeight: width * 0.88 }]}
                        onLayout={({ nativeEvent }) => setOrbitSize(nativeEvent.layout.height)}
                    >
                        <SportsOrbit size={orbitSize} />
                    </View>
                    <AppText
                        role="heading"
                        variant="display"
                        tone="onGradient"
                        maxFontSizeMultiplier={1.2}
                        style={styles.wordmark}
                    >
                        Turnout
                    </AppText>
                    <AppText center variant="strong" tone="onGradient" style={styles.promise}>
                        Find people nearby to run, hike, ride and play with.
                    </AppText>
                </View>
                <View
                    style={[
                        styles.panel,
                        { backgroundColor: colors.card, paddingBottom: insets.bottom + spacing.xl },
                    ]}
                >
                    {error && (
                        <InlineNotice
                            tone="error"
                            message={explain(error)}
                            action={{ label: 'Retry', onPress: start }}
                        />
                    )}
                    <PillButton
                        wide
                        icon="logo-google"
                        label="Continue with Google"
                        loading={isPending}
                        onPress={start}
                    />
                    <AppText center variant="caption" tone="quiet">
                        New here? This creates your account too.
                    </AppText>
                </View>
            </ScrollView>
        </BrandGradient>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    page: { flexGrow: 1 },
    hero: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.xl,
        overflow: 'hidden',
    },
    // The picture takes the height that the words and the button leave.
    stage: { flexGrow: 1, minHeight: SMALLEST_ORBIT, alignSelf: 'stretch', alignItems: 'center' },
    wordmark: { marginTop: spacing.xl, fontSize: 56, lineHeight: 68, letterSpacing: -2 },
    promise: { maxWidth: 220 },
    panel: {
        gap: spacing.md,
        padding: spacing.xl,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
    },
});
