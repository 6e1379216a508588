import { zodResolver } from '@hookform/resolvers/zod';
import { point } from '@turnout/rules/geo.js';
import { useForm } from 'react-hook-form';
import { useMe } from '../useMe';

/**
 * The form behind ProfileFields, filled in from the account.
 * @param schema `profile` or `profileSetup` from the rules. The form holds the home area as `home`.
 */
export function useProfileForm(schema) {
    const { displayName, handle, photoUrl, sports, homeLat, homeLng } = useMe();
    return useForm({
        resolver: zodResolver(
            schema.omit({ homeLat: true, homeLng: true }).extend({ home: point }),
        ),
        defaultValues: {
            displayName: displayName ?? '',
            handle: handle ?? '',
            photoUrl,
            sports,
            home: homeLat === null ? null : { lat: homeLat, lng: homeLng },
        },
    });
}
