import { useActivity } from '../../hooks/activities/useActivity';
import { PillButton } from '../common/PillButton';
import { QueryView } from '../common/QueryView';
import { Sheet } from '../common/Sheet';
import { PaceGroupList } from './PaceGroupList';

/** Opens right after joining, so that the seat is safe while the person makes up their mind. */
export function PaceGroupSheet({ activityId, onClose }) {
    const query = useActivity(activityId);
    return (
        <Sheet
            visible
            title="Pick your pace group"
            onClose={onClose}
            footer={<PillButton variant="text" label="Decide later" onPress={onClose} />}
        >
            <QueryView query={query} skeleton="row">
                {(activity) => <PaceGroupList activity={activity} onPicked={onClose} />}
            </QueryView>
        </Sheet>
    );
}
