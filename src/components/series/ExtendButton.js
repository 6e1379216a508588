import { useExtendSeries } from '../../hooks/activities/useExtendSeries';
import { useOnline } from '../../hooks/useOnline';
import { PillButton } from '../common/PillButton';

export function ExtendButton({ series }) {
    const online = useOnline();
    const { extend, canExtend, isPending } = useExtendSeries(series);
    if (!canExtend) return null;
    return (
        <PillButton
            variant="outlined"
            icon="add"
            label="Extend series"
            loading={isPending}
            disabled={!online}
            onPress={extend}
        />
    );
}
