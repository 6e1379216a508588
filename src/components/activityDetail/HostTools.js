import { useNavigation } from '@react-navigation/native';
import { useCancelActivity } from '../../hooks/activities/useCancelActivity';
import { useOnline } from '../../hooks/useOnline';
import { PillButton } from '../common/PillButton';
import { PillRow } from '../common/PillRow';

export function HostTools({ activity }) {
    const navigation = useNavigation();
    const online = useOnline();
    const cancel = useCancelActivity(activity);
    return (
        <PillRow>
            <PillButton
                grow
                variant="outlined"
                icon="create-outline"
                label="Edit"
                spokenLabel="Edit activity"
                disabled={!online}
                onPress={() => navigation.navigate('EditActivity', { activityId: activity.id })}
            />
            <PillButton
                grow
                variant="neutral"
                icon="close-circle-outline"
                label="Cancel"
                spokenLabel="Cancel activity"
                disabled={!online}
                onPress={cancel}
            />
        </PillRow>
    );
}
