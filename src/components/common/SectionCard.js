import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { PillButton } from './PillButton';

/**
 * A titled card that spaces its children.
 * @param {object} props
 * @param {object} [props.action] PillButton props for a link beside the title.
 * @param {boolean} [props.flush] For MenuRow, SwitchRow and PersonRow, which pad themselves.
 */
export function SectionCard({ title, icon, action, flush = false, style, children }) {
    return (
        <Card flush style={style}>
            <View style={styles.header}>
                {icon && <Icon name={icon} tone="brand" />}
                <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
                    {title}
                </AppText>
                {action && <PillButton small variant="text" style={styles.action} {...action} />}
            </View>
            <View style={flush ? styles.rows : styles.body}>{children}</View>
        </Card>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.lg,
    },
    title: { flex: 1 },
    action: { marginVertical: -spacing.md, marginRight: -spacing.md },
    body: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.md },
    rows: { paddingVertical: spacing.xs },
});
