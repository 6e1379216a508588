import { useQuery } from '@tanstack/react-query';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useSession } from '../../hooks/useSession';
import { meQuery } from '../../services/account';

/** Shown when the device has a token but no saved account, until the server sends it. */
export function ConnectingScreen() {
    const { signOut } = useSession();
    const me = useQuery(meQuery);
    return (
        <Screen
            title="Turnout"
            actions={[{ icon: 'log-out-outline', label: 'Sign out', onPress: signOut }]}
        >
            <QueryView query={me}>{() => null}</QueryView>
        </Screen>
    );
}
