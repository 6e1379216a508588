import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLink } from '../../hooks/links/useLink';
import { useShareText } from '../../hooks/useShareText';
import { hasShowableData } from '../../utils/queries';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { InlineNotice } from '../common/InlineNotice';
import { PillButton } from '../common/PillButton';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { AddressBox } from './AddressBox';
import { QrCode } from './QrCode';
import { SecretAddress } from './SecretAddress';

/**
 * @param {object} props
 * @param {{ activityId: string } | { groupId: string }} props.target
 * @param {object} props.subject The query for that activity or group.
 * @param {(data: object) => { name: string, detail: string, exposure: string }} props.describe
 */
export function LinkSharing({ target, subject, describe }) {
    const link = useLink(target);
    const shareText = useShareText();
    if (!hasShowableData(subject)) {
        return <QueryPlaceholder query={subject} skeletonStyle={styles.gutter} />;
    }

    const { name, detail, exposure } = describe(subject.data);
    return (
        <SecretAddress
            address={link}
            offer={{
                icon: 'qr-code-outline',
                title: 'Invite with a link or QR code',
                message: exposure,
            }}
            revokeWarning="The link and its QR code stop working for good. People who have joined stay in."
        >
            {(url) => (
                <>
                    <Card style={styles.card}>
                        <View>
                            <AppText role="heading" aria-level={2} variant="heading" center>
                                {name}
                            </AppText>
                            <AppText variant="small" tone="quiet" center>
                                {detail}
                            </AppText>
                        </View>
                        <QrCode url={url} />
                        <PillButton
                            wide
                            icon="share-outline"
                            label="Share"
                            onPress={() => shareText(`Join “${name}” on Turnout: ${url}`)}
                        />
                        <AddressBox url={url} />
                    </Card>
                    <InlineNotice icon="eye-outline" message={exposure} />
                </>
            )}
        </SecretAddress>
    );
}

const styles = StyleSheet.create({
    gutter: { padding: spacing.lg },
    card: { gap: spacing.md },
});
