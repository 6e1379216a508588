import { InlineNotice } from './InlineNotice';

/** Says why the button below it is off. */
export function OfflineNotice() {
    return <InlineNotice tone="warning" icon="cloud-offline-outline" message="You're offline" />;
}
