import { useNavigation } from '@react-navigation/native';
import { isModerator } from '@turnout/rules/groups.js';
import { StyleSheet, View } from 'react-native';
import { GROUP_ROLES, GROUP_TYPES } from '../../constants/groups';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { describeDistance } from '../../utils/activityFacts';
import { plural } from '../../utils/words';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FactPill } from '../common/FactPill';
import { PillButton } from '../common/PillButton';
import { Tappable } from '../common/Tappable';
import { GroupEmblem } from './GroupEmblem';
import { GroupJoinButton } from './GroupJoinButton';
import { NextActivityLine } from './NextActivityLine';

/** A group in a list. Pressing it opens the group. */
export function GroupCard({ group }) {
    const navigation = useNavigation();
    const { id: groupId, nextActivity, distanceKm, requestCount } = group;
    const open = () => navigation.navigate('Group', { groupId });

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
                {nextActivity && <NextActivityLine activity={nextActivity} />}
            </Tappable>
            <View style={[styles.row, styles.footer]}>
                <Tappable onPress={open} style={[styles.fill, styles.facts]}>
                    <AppText variant="label">{plural(group.memberCount, 'member')}</AppText>
                    <AppText variant="caption" tone="quiet">
                        {GROUP_TYPES[group.type].label}
                        {distanceKm !== undefined && ` · ${describeDistance(group)}`}
                    </AppText>
                </Tappable>
                {!group.myRole && <GroupJoinButton group={group} />}
                {isModerator(group) && requestCount === 0 && (
                    <FactPill tone="info" style={styles.role} {...GROUP_ROLES[group.myRole]} />
                )}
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
    summary: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    footer: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
    facts: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    role: { alignSelf: 'center' },
});
