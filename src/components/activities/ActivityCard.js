import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, TOUCH_TARGET } from '../../constants/theme';
import { hostName } from '../../utils/activityFacts';
import { thumbnailOf } from '../../utils/photos';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { SportBadge } from '../common/SportBadge';
import { Tappable } from '../common/Tappable';
import { JoinButton } from '../participation/JoinButton';
import { ActivityPills } from './ActivityPills';
import { GoingSummary } from './GoingSummary';

/**
 * An activity in a list. Pressing it opens the activity.
 * @param {object} props
 * @param {boolean} [props.hideDay] For a card under a day heading.
 * @param {Function} [props.onOpen] Called first, so that a sheet holding the card can close.
 */
export const ActivityCard = memo(function ActivityCard({
    activity,
    hideDay = false,
    onOpen,
    style,
}) {
    const navigation = useNavigation();
    const { host, groupName, photoUrls } = activity;
    const cancelled = activity.status === 'cancelled';

    function open() {
        onOpen?.();
        navigation.navigate('Activity', { activityId: activity.id });
    }

    return (
        <Card flush role="article" aria-label={activity.title} style={style}>
            <Tappable onPress={open} style={styles.summary}>
                <View style={styles.row}>
                    <Avatar person={host} size={28} />
                    <AppText variant="label" numberOfLines={1} style={styles.fill}>
                        {hostName(activity)}
                        {groupName ? (
                            <AppText variant="small" tone="quiet">{` · ${groupName}`}</AppText>
                        ) : null}
                    </AppText>
                    <SportBadge sport={activity.sport} otherLabel={activity.otherLabel} />
                </View>
                <View style={styles.row}>
                    <View style={styles.fill}>
                        <AppText
                            variant="heading"
                            tone={cancelled ? 'quiet' : 'text'}
                            numberOfLines={2}
                            style={cancelled && styles.struck}
                        >
                            {activity.title}
                        </AppText>
                        <AppText variant="small" tone="quiet" numberOfLines={1}>
                            {activity.approximate
                                ? 'Exact place shown once approved'
                                : activity.placeLabel}
                        </AppText>
                    </View>
                    {photoUrls.length > 0 && (
                        <Image
                            source={thumbnailOf(photoUrls[0])}
                            accessibilityLabel=""
                            style={styles.photo}
                        />
                    )}
                </View>
                <ActivityPills activity={activity} hideDay={hideDay} />
            </Tappable>
            <View style={[styles.row, styles.footer]}>
                <Tappable onPress={open} style={styles.going}>
                    <GoingSummary activity={activity} />
                </Tappable>
                <JoinButton activity={activity} />
            </View>
        </Card>
    );
});

const styles = StyleSheet.create({
    summary: { gap: spacing.sm, padding: spacing.lg, paddingTop: 14, paddingBottom: 6 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    fill: { flex: 1 },
    struck: { textDecorationLine: 'line-through' },
    photo: { width: 72, height: 72, borderRadius: radius.field },
    footer: {
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        rowGap: 0,
        paddingHorizontal: spacing.lg,
        paddingBottom: 10,
    },
    going: { flexGrow: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
