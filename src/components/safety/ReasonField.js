import { useController } from 'react-hook-form';
import { REPORT_REASONS } from '../../constants/reports';
import { Card } from '../common/Card';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { MenuRow } from '../common/MenuRow';

const LABEL = 'What is wrong?';
const CHOSEN = <Icon name="checkmark-circle" size={24} tone="brand" />;
const NOT_CHOSEN = <Icon name="ellipse-outline" size={24} tone="quiet" />;

export function ReasonField({ control, name }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <FieldFrame label={LABEL} error={fieldState.error?.message}>
            <Card flush role="radiogroup" aria-label={LABEL}>
                {Object.entries(REPORT_REASONS).map(([reason, row]) => (
                    <MenuRow
                        key={reason}
                        {...row}
                        role="radio"
                        aria-checked={field.value === reason}
                        right={field.value === reason ? CHOSEN : NOT_CHOSEN}
                        onPress={() => field.onChange(reason)}
                    />
                ))}
            </Card>
        </FieldFrame>
    );
}
