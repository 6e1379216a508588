import { ACTIVITY_LIMITS } from '@turnout/rules/activities.js';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';
import { PhotosField } from '../photos/PhotosField';

export function DetailsSection({ control }) {
    return (
        <SectionCard title="Details" icon="document-text-outline">
            <TextField
                multiline
                control={control}
                name="description"
                label="Description (optional)"
                placeholder="What to expect, what to bring, how to spot you"
                limit={ACTIVITY_LIMITS.description.max}
            />
            <PhotosField control={control} name="photoUrls" />
        </SectionCard>
    );
}
