import { useNavigation } from '@react-navigation/native';
import { haversineKm } from '@turnout/rules/geo.js';
import { isModerator, showsMembers } from '@turnout/rules/groups.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useOrigin } from '../../hooks/map/useOrigin';
import { useLargeText } from '../../hooks/useLargeText';
import { describeDistance } from '../../utils/activityFacts';
import { plural } from '../../utils/words';
import { AvatarStack } from '../common/AvatarStack';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { MenuRow } from '../common/MenuRow';
import { RowLabel } from '../common/RowLabel';
import { Sheet } from '../common/Sheet';
import { PlaceMap } from '../map/PlaceMap';
import { GroupDescription } from './GroupDescription';
import { QueueRow } from './QueueRow';

/** A group's description, members and area. */
export function GroupAbout({ group }) {
    const navigation = useNavigation();
    const { point } = useOrigin();
    const largeText = useLargeText();
    const [mapOpen, setMapOpen] = useState(false);
    const members = { icon: 'people-outline', label: plural(group.memberCount, 'member') };

    return (
        <Card flush style={styles.card}>
            {group.description ? <GroupDescription text={group.description} /> : null}
            {showsMembers(group) ? (
                <MenuRow
                    {...members}
                    right={
                        <>
                            {!largeText && <AvatarStack people={group.memberPreview} size={28} />}
                            <Icon name="chevron-forward" size={18} tone="quiet" />
                        </>
                    }
                    onPress={() => navigation.navigate('GroupMembers', { groupId: group.id })}
                />
            ) : (
                <View style={styles.inset}>
                    <RowLabel {...members} hint="Only members see who they are" />
                </View>
            )}
            <MenuRow
                icon="location-outline"
                label="Area"
                value={describeDistance({ distanceKm: haversineKm(point, group) })}
                onPress={() => setMapOpen(true)}
            />
            {isModerator(group) && <QueueRow group={group} />}
            <Sheet visible={mapOpen} onClose={() => setMapOpen(false)} title="Area">
                <PlaceMap approximate point={group} style={styles.map} />
            </Sheet>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.sm },
    inset: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    map: { height: 280, borderRadius: radius.card },
});
