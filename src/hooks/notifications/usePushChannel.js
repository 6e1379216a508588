import { useEffect } from 'react';
import { useParts } from '../useParts';
import { keysChangedBy } from './notificationKeys';
import { useOpenNotification } from './useOpenNotification';
import { useRefreshSoon } from './useRefreshSoon';

/** Listens to the PushChannel, where the entry point handed one in. */
export function usePushChannel() {
    const { pushChannel } = useParts();
    const open = useOpenNotification();
    const refreshSoon = useRefreshSoon();

    useEffect(() => {
        pushChannel?.register();
    }, [pushChannel]);

    useEffect(
        () =>
            pushChannel?.onMessage(({ notification, opened }) =>
                opened ? open(notification) : refreshSoon(keysChangedBy(notification)),
            ),
        [pushChannel, open, refreshSoon],
    );
}
