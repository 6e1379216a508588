import { unhideTarget } from '../../services/hides';
import { useWrite } from '../useWrite';
import { KEYS_OF_SIGHT } from './peopleKeys';

/** The write that shows `{ targetType, targetId }` again. */
export function useUnhide() {
    return useWrite({ mutationFn: unhideTarget, invalidates: KEYS_OF_SIGHT });
}
