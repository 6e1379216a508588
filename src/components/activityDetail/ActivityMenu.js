import { useNavigation } from '@react-navigation/native';
import { phaseOf } from '@turnout/rules/activities.js';
import { hasSignedUp } from '@turnout/rules/seats.js';
import { useState } from 'react';
import { useAddToCalendar } from '../../hooks/calendar/useAddToCalendar';
import { useHide } from '../../hooks/people/useHide';
import { useSharePlan } from '../../hooks/safety/useSharePlan';
import { useMe } from '../../hooks/useMe';
import { ActionSheet } from '../common/ActionSheet';
import { ShareToGroupSheet } from '../groups/ShareToGroupSheet';

export function ActivityMenu({ activity, visible, onClose }) {
    const navigation = useNavigation();
    const addToCalendar = useAddToCalendar();
    const hide = useHide();
    const sharePlan = useSharePlan();
    const [sharing, setSharing] = useState(false);
    const phase = phaseOf(activity, new Date());
    const upcoming = phase === 'upcoming';
    const isOwn = useMe().id === activity.hostId;
    const { id: activityId, title } = activity;

    async function hideAndLeave() {
        if (await hide('activity', activityId)) navigation.goBack();
    }

    const actions = [
        upcoming && {
            icon: 'calendar-outline',
            label: 'Add to calendar',
            onPress: () => addToCalendar(activity),
        },
        (upcoming || phase === 'started') &&
            hasSignedUp(activity) && {
                icon: 'shield-checkmark-outline',
                label: 'Share my plan',
                hint: 'Tell someone where you will be, and until when',
                onPress: () => sharePlan(activity),
            },
        upcoming &&
            (isOwn || activity.visibility === 'public') && {
                icon: 'people-circle-outline',
                label: 'Share to group',
                onPress: () => setSharing(true),
            },
        !isOwn && { icon: 'eye-off-outline', label: 'Hide', onPress: hideAndLeave },
        !isOwn && {
            icon: 'flag-outline',
            label: 'Report',
            danger: true,
            onPress: () =>
                navigation.navigate('Report', {
                    targetType: 'activity',
                    targetId: activityId,
                    name: title,
                    person: activity.host,
                }),
        },
    ];
    return (
        <>
            <ActionSheet visible={visible} onClose={onClose} actions={actions} />
            <ShareToGroupSheet
                activity={activity}
                visible={sharing}
                onClose={() => setSharing(false)}
            />
        </>
    );
}
