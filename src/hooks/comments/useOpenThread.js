import { useNavigation } from '@react-navigation/native';

/** The ways into an activity's Comments screen. `compose` takes 'comment' or 'announcement'. */
export function useOpenThread(activityId) {
    const navigation = useNavigation();
    const open = (params) => navigation.navigate('Comments', { activityId, ...params });
    return {
        read: () => open(),
        compose: (kind) => open({ compose: kind }),
        reply: (handle) => open({ compose: 'comment', replyTo: handle }),
    };
}
