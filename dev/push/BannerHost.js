import { createRef, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Card } from '../../src/components/common/Card';
import { AppearanceProvider } from '../../src/components/common/AppearanceProvider';
import { NotificationRow } from '../../src/components/notifications/NotificationRow';
import { spacing } from '../../src/constants/theme';

const SHOWN_MS = 5000;

const host = createRef();

export const showBanner = (banner) => host.current?.show(banner);

/** Draws the local push channel's banners over the app, as a phone draws a real push. */
export function BannerHost() {
    const [banner, setBanner] = useState(null);
    useImperativeHandle(host, () => ({ show: setBanner }));

    useEffect(() => {
        const timer = setTimeout(() => setBanner(null), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [banner]);

    function open() {
        setBanner(null);
        banner.onOpen();
    }

    if (!banner) return null;
    return (
        <View role="alert" style={styles.frame}>
            <AppearanceProvider>
                <Card flush>
                    <NotificationRow notification={banner.notification} onOpen={open} />
                </Card>
            </AppearanceProvider>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        position: 'absolute',
        top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
        left: spacing.sm,
        right: spacing.sm,
    },
});
