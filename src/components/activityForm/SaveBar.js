import { useFormContext } from 'react-hook-form';
import { useOnline } from '../../hooks/useOnline';
import { InlineNotice } from '../common/InlineNotice';
import { OfflineNotice } from '../common/OfflineNotice';
import { PillButton } from '../common/PillButton';
import { PlanLine } from './PlanLine';

/** The form's button, below the reason that it is off or that its last try failed. */
export function SaveBar({ label, saving: { isPending, error }, onPress }) {
    const online = useOnline();
    const { getValues } = useFormContext();
    const besideAField = Object.keys(error?.fields ?? {}).some(
        (name) => getValues(name) !== undefined,
    );
    const failed = online && Boolean(error) && !besideAField;
    return (
        <>
            {!online && <OfflineNotice />}
            {failed && <InlineNotice tone="error" message={error.message} />}
            {online && !failed && <PlanLine />}
            <PillButton
                wide
                label={failed ? 'Retry' : label}
                loading={isPending}
                disabled={!online}
                onPress={onPress}
            />
        </>
    );
}
