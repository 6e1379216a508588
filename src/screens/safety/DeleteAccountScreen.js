import { DELETION_EFFECTS } from '@turnout/rules/privacy.js';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { PillButton } from '../../components/common/PillButton';
import { RowLabel } from '../../components/common/RowLabel';
import { Screen } from '../../components/common/Screen';
import { SectionCard } from '../../components/common/SectionCard';
import { DownloadDataRow } from '../../components/safety/DownloadDataRow';
import { useDeleteAccount } from '../../hooks/safety/useDeleteAccount';

const ICONS = {
    profile: 'eye-off-outline',
    plans: 'calendar-outline',
    groups: 'people-outline',
    data: 'trash-outline',
};

export function DeleteAccountScreen() {
    const { ask, isPending } = useDeleteAccount();
    return (
        <Screen
            scroll
            title="Delete account"
            footer={
                <PillButton
                    wide
                    variant="danger"
                    label="Delete my account"
                    loading={isPending}
                    onPress={ask}
                />
            }
        >
            <SectionCard title="What happens">
                {Object.entries(DELETION_EFFECTS).map(([key, { title, detail }]) => (
                    <View key={key} style={styles.effect}>
                        <RowLabel icon={ICONS[key]} label={title} hint={detail} />
                    </View>
                ))}
            </SectionCard>
            <Card flush>
                <DownloadDataRow hint="Keep a copy before you go" />
            </Card>
        </Screen>
    );
}

const styles = StyleSheet.create({
    effect: { flexDirection: 'row' },
});
