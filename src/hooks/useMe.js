import { useSession } from './useSession';

/** The signed-in person's account. It is always there on the screens behind Sign in. */
export function useMe() {
    return useSession().me;
}
