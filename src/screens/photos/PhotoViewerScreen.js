import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { RoundIconButton } from '../../components/common/RoundIconButton';
import { PinchablePhoto } from '../../components/photos/PinchablePhoto';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

export function PhotoViewerScreen({ navigation, route }) {
    const { urls } = route.params;
    const { colors } = useAppTheme();
    const { width, height } = useSafeAreaFrame();
    const insets = useSafeAreaInsets();
    const pager = useRef(null);
    const [index, setIndex] = useState(route.params.index);

    const turnTo = (page) => pager.current.scrollTo({ x: page * width, animated: false });

    function followScroll({ nativeEvent }) {
        const page = Math.round(nativeEvent.contentOffset.x / width);
        if (page in urls) setIndex(page);
    }

    return (
        <View style={[styles.screen, { backgroundColor: colors.photoGround }]}>
            <StatusBar style="light" />
            <ScrollView
                ref={pager}
                horizontal
                pagingEnabled
                tabIndex={0}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={32}
                onScroll={followScroll}
                onContentSizeChange={() => turnTo(index)}
            >
                {urls.map((url, page) => (
                    <PinchablePhoto
                        key={url}
                        url={url}
                        label={`Photo ${page + 1} of ${urls.length}`}
                        width={width}
                        height={height}
                    />
                ))}
            </ScrollView>
            <RoundIconButton
                icon="close"
                label="Close"
                variant="onPhoto"
                onPress={() => navigation.goBack()}
                style={[styles.close, { top: insets.top + spacing.md }]}
            />
            {urls.length > 1 && (
                <View
                    style={[
                        styles.counter,
                        { bottom: insets.bottom + spacing.xl, backgroundColor: colors.scrim },
                    ]}
                >
                    <RoundIconButton
                        icon="chevron-back"
                        label="Previous photo"
                        variant="onGradient"
                        disabled={index === 0}
                        onPress={() => turnTo(index - 1)}
                    />
                    <AppText variant="label" tone="onGradient" aria-live="polite">
                        {`${index + 1} of ${urls.length}`}
                    </AppText>
                    <RoundIconButton
                        icon="chevron-forward"
                        label="Next photo"
                        variant="onGradient"
                        disabled={index === urls.length - 1}
                        onPress={() => turnTo(index + 1)}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    close: { position: 'absolute', right: spacing.md },
    counter: {
        position: 'absolute',
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        borderRadius: radius.pill,
    },
});
