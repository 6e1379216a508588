import { useWatch } from 'react-hook-form';
import { PACE_LEVELS } from '../../constants/paceLevels';
import { toOptions } from '../../utils/options';
import { PickerField } from '../common/PickerField';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';
import { FieldPair } from './FieldPair';

const PACE_OPTIONS = toOptions(PACE_LEVELS);
const EXAMPLES = { run: '6:00/km', hike: '4 km/h', walk: 'Chatty', cycling: '25 km/h' };

export function PaceSection({ control }) {
    const sport = useWatch({ control, name: 'sport' });
    return (
        <SectionCard title="How hard" icon="speedometer-outline">
            <FieldPair>
                <PickerField
                    control={control}
                    name="paceLevel"
                    label="Pace level"
                    options={PACE_OPTIONS}
                />
                <TextField
                    control={control}
                    name="paceText"
                    label="Pace (optional)"
                    placeholder={`e.g. ${EXAMPLES[sport] ?? 'Beginners'}`}
                />
            </FieldPair>
        </SectionCard>
    );
}
