import { LOCATION_PROBLEMS } from '../../constants/map';
import { useLocateAction } from '../../hooks/map/useLocateAction';
import { useOrigin } from '../../hooks/map/useOrigin';
import { InlineNotice } from '../common/InlineNotice';

/** Says so when the home area stands in for the device's position. */
export function LocationHint() {
    const { status, ask } = useOrigin();
    const { locate } = useLocateAction(ask);
    if (!(status in LOCATION_PROBLEMS)) return null;
    return (
        <InlineNotice
            icon="home"
            message="Without your location, the map and distances use your home area."
            action={{ label: status === 'denied' ? 'Allow' : 'Retry', onPress: locate }}
        />
    );
}
