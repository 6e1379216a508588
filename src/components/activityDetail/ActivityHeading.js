import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../constants/sports';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { VISIBILITIES } from '../../constants/visibilities';
import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { hostName } from '../../utils/activityFacts';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Chip } from '../common/Chip';
import { FactPill } from '../common/FactPill';
import { PillRow } from '../common/PillRow';
import { SportBadge } from '../common/SportBadge';
import { Tappable } from '../common/Tappable';

/** What kind of activity it is, its title, and whose it is. */
export function ActivityHeading({ activity }) {
    const navigation = useNavigation();
    const openProfile = useOpenProfile();
    const { host, groupId } = activity;
    const cancelled = activity.status === 'cancelled';
    return (
        <View style={styles.heading}>
            <PillRow>
                {activity.otherLabel ? (
                    <FactPill tone="info" icon={SPORTS.other.icon} label={activity.otherLabel} />
                ) : (
                    <SportBadge sport={activity.sport} />
                )}
                <FactPill {...VISIBILITIES[activity.visibility]} />
                {activity.seriesId && <FactPill icon="repeat" label="Weekly" />}
                {activity.needsApproval && (
                    <FactPill icon="shield-checkmark-outline" label="Needs approval" />
                )}
            </PillRow>
            <AppText
                role="heading"
                aria-level={2}
                variant="display"
                tone={cancelled ? 'quiet' : 'text'}
                style={[styles.title, cancelled && styles.struck]}
            >
                {activity.title}
            </AppText>
            <View style={styles.owners}>
                <Tappable disabled={!host} onPress={() => openProfile(host)} style={styles.host}>
                    <Avatar person={host} size={32} />
                    <AppText variant="small" tone="quiet" numberOfLines={2} style={styles.name}>
                        Hosted by <AppText variant="label">{hostName(activity)}</AppText>
                    </AppText>
                </Tappable>
                {groupId && (
                    <Chip
                        tinted
                        icon="people-circle-outline"
                        label={activity.groupName}
                        onPress={() => navigation.navigate('Group', { groupId })}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: spacing.xs },
    title: { marginTop: 6 },
    struck: { textDecorationLine: 'line-through' },
    owners: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    host: {
        maxWidth: '100%',
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
    },
    name: { flexShrink: 1 },
});
