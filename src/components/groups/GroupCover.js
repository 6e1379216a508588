import { StyleSheet, View } from 'react-native';
import { GROUP_ROLES, GROUP_TYPES } from '../../constants/groups';
import { radius, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { FactPill } from '../common/FactPill';
import { PillRow } from '../common/PillRow';
import { GroupEmblem } from './GroupEmblem';

const LONG_NAME = 36;

/** The top of a group's page. It reaches through the list's gutter to join the header. */
export function GroupCover({ group }) {
    return (
        <BrandGradient style={styles.cover}>
            <GroupEmblem onGradient group={group} />
            <View style={styles.words}>
                <AppText
                    role="heading"
                    aria-level={2}
                    variant={group.name.length > LONG_NAME ? 'heading' : 'display'}
                    tone="onGradient"
                    maxFontSizeMultiplier={1.3}
                >
                    {group.name}
                </AppText>
                <PillRow>
                    <FactPill tone="info" {...GROUP_TYPES[group.type]} />
                    {group.myRole && <FactPill tone="info" {...GROUP_ROLES[group.myRole]} />}
                </PillRow>
            </View>
        </BrandGradient>
    );
}

const styles = StyleSheet.create({
    cover: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        margin: -spacing.lg,
        marginBottom: spacing.xs,
        padding: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.xl,
        borderBottomLeftRadius: radius.sheet,
        borderBottomRightRadius: radius.sheet,
    },
    words: { flex: 1, gap: spacing.sm },
});
