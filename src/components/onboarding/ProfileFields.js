import { DISPLAY_NAME_LENGTH } from '@turnout/rules/people.js';
import { SPORTS } from '../../constants/sports';
import { toOptions } from '../../utils/options';
import { ChipsField } from '../common/ChipsField';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';
import { PinField } from '../map/PinField';
import { AvatarField } from '../photos/AvatarField';

const SPORT_OPTIONS = toOptions(SPORTS);

/** The fields of a profile, for the `control` of a `useProfileForm`. */
export function ProfileFields({ control, onChangeName }) {
    return (
        <>
            <SectionCard title="About you" icon="person-outline">
                <AvatarField control={control} name="photoUrl" />
                <TextField
                    control={control}
                    name="displayName"
                    label="Display name"
                    limit={DISPLAY_NAME_LENGTH.max}
                    autoCapitalize="words"
                    autoComplete="name"
                    onChangeText={onChangeName}
                />
                <TextField
                    control={control}
                    name="handle"
                    label="Handle"
                    prefix="@"
                    hint="Friends use this to find and mention you."
                    autoCapitalize="none"
                    autoComplete="off"
                    autoCorrect={false}
                />
                <ChipsField
                    multiple
                    control={control}
                    name="sports"
                    label="Favourite sports"
                    hint="We suggest people who like the same ones."
                    options={SPORT_OPTIONS}
                />
            </SectionCard>
            <SectionCard title="Where you play" icon="location-outline">
                <PinField
                    control={control}
                    name="home"
                    label="Home area"
                    hint="Use your location or tap the map. It is rounded to about 1 km, and nobody else sees it."
                />
            </SectionCard>
        </>
    );
}
