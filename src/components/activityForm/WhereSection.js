import { useWatch } from 'react-hook-form';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';
import { PinField } from '../map/PinField';

const UNMOVED = {
    device: 'This is where you are now. ',
    home: 'This is your home area. ',
};

export function WhereSection({ control }) {
    const { source } = useWatch({ control, name: 'pin' });
    return (
        <SectionCard title="Where" icon="location-outline">
            <TextField
                control={control}
                name="placeLabel"
                label="Place name"
                placeholder="A landmark or an address"
            />
            <PinField
                control={control}
                name="pin"
                label="Meeting point"
                hint={`${UNMOVED[source] ?? ''}Tap the map to move the pin.`}
            />
        </SectionCard>
    );
}
