import { useNavigation } from '@react-navigation/native';
import { isModerator } from '@turnout/rules/groups.js';
import { StyleSheet, View } from 'react-native';
import { GROUP_ROLES, GROUP_TYPES } from '../../constants/groups';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatDistance } from '../../utils/distances';
import { plural } from '../../utils/words';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FactPill } from '../common/FactPill';
import { PillButton } from '../common/PillButton';
import { PillRow } from '../common/PillRow';
import { Tappable } from '../common/Tappable';
import { GroupEmblem } from './GroupEmblem';
import { GroupJoinButton } from './GroupJoinButton';
import { NextActivityLine } from './NextActivityLine';

/** A group in a list. Pressing it opens the group, and pressing its next activity opens that. */
export function GroupCard({ group }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const { id: groupId, nextActivity, distanceKm, requestCount } = group;
    const open = () => navigation.navigate('Group', { groupId });
    const openNext = () => navigation.navigate('Activity', { activityId: nextActivity.id });

    return (
        <Card flush role="article" aria-label={group.name}>
            <Tappable onPress={open} style={styles.summary}>
                <View style={styles.row}>
                    <GroupEmblem group={group} />
                    <View style={styles.fill}>
                        <AppText variant="heading" numberOfLines={2}>
                            {group.name}
                        </AppText>
                        {group.description ? (
                            <AppText
                                variant="small"
                                tone="quiet"
                                numberOfLines={group.myRole ? 1 : 2}
                            >
                                {group.description}
                            </AppText>
                        ) : null}
                    </View>
                </View>
                <PillRow>
                    <FactPill icon="people-outline" label={plural(group.memberCount, 'member')} />
                    <FactPill {...GROUP_TYPES[group.type]} />
                    {distanceKm !== undefined && (
                        <FactPill icon="location-outline" label={formatDistance(distanceKm)} />
                    )}
                    {isModerator(group) && <FactPill tone="info" {...GROUP_ROLES[group.myRole]} />}
                </PillRow>
            </Tappable>
            <View style={[styles.row, styles.footer, { borderColor: colors.border }]}>
                <Tappable
                    onPress={nextActivity ? openNext : open}
                    style={[styles.fill, styles.next]}
                >
                    <NextActivityLine activity={nextActivity} />
                </Tappable>
                {!group.myRole && <GroupJoinButton group={group} />}
                {requestCount > 0 && (
                    <PillButton
                        small
                        variant="tinted"
                        label={plural(requestCount, 'request')}
                        onPress={() => navigation.navigate('ModerationQueue', { groupId })}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    footer: {
        marginHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    next: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
