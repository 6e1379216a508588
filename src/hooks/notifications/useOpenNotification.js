import { useNavigation } from '@react-navigation/native';
import { NOTIFICATION_TARGETS } from '@turnout/rules/notifications.js';
import { useCallback } from 'react';
import { GONE_MESSAGES } from '../../constants/notifications';
import { destinationOf } from '../../utils/notifications';
import { useToast } from '../useToast';
import { useMarkRead } from './useMarkRead';

/** `open(notification)` marks it read and goes to its target, or says that the target is gone. */
export function useOpenNotification() {
    const navigation = useNavigation();
    const toast = useToast();
    // If this fails the row stays unread, which needs no message over the screen that just opened.
    const { mutate: markRead } = useMarkRead({ silent: true });

    return useCallback(
        (notification) => {
            const { id, type, read, targetGone } = notification;
            const destination = destinationOf(notification);
            if (!read) markRead([id]);
            if (!destination) return;
            if (targetGone) toast(GONE_MESSAGES[NOTIFICATION_TARGETS[type]]);
            else navigation.navigate(...destination);
        },
        [navigation, toast, markRead],
    );
}
