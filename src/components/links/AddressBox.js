import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useToast } from '../../hooks/useToast';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';

export function AddressBox({ url }) {
    const { colors } = useAppTheme();
    const toast = useToast();

    async function copy() {
        toast((await setStringAsync(url)) ? 'Link copied' : "Couldn't copy the link. Try again.");
    }

    return (
        <View style={[styles.box, { backgroundColor: colors.field }]}>
            <AppText variant="small" numberOfLines={1} style={styles.url}>
                {url}
            </AppText>
            <PillButton
                small
                variant="tinted"
                icon="copy-outline"
                label="Copy"
                spokenLabel="Copy link"
                onPress={copy}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: spacing.xs,
        paddingRight: spacing.sm,
        borderRadius: radius.field,
    },
    url: { flex: 1, marginHorizontal: spacing.md },
});
