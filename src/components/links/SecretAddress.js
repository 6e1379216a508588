import { StyleSheet } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useOnline } from '../../hooks/useOnline';
import { EmptyNotice } from '../common/EmptyNotice';
import { PillButton } from '../common/PillButton';
import { QueryView } from '../common/QueryView';

/**
 * Offers to make an address, then shows it with a way to revoke it.
 * @param {object} props
 * @param {object} props.address What `useSecretAddress` gives.
 * @param {{ icon: string, title: string, message: string }} props.offer What making it does.
 * @param {string} props.revokeWarning What revoking it does.
 * @param {(url: string) => React.ReactNode} props.children
 */
export function SecretAddress({ address, offer, revokeWarning, children }) {
    const { query, making, revoking } = address;
    const confirm = useConfirm();
    const online = useOnline();

    async function revoke() {
        const sure = await confirm({
            title: 'Turn off this link?',
            message: revokeWarning,
            confirmLabel: 'Turn off',
            danger: true,
        });
        if (sure) revoking.mutate();
    }

    const create = {
        label: 'Create link',
        loading: making.isPending,
        disabled: !online,
        onPress: () => making.mutate(),
    };
    return (
        <QueryView scroll query={query} contentStyle={styles.content}>
            {({ url }) =>
                url ? (
                    <>
                        {children(url)}
                        <PillButton
                            variant="text"
                            label="Turn off link"
                            loading={revoking.isPending}
                            disabled={!online}
                            onPress={revoke}
                        />
                    </>
                ) : (
                    <EmptyNotice {...offer} action={create} />
                )
            }
        </QueryView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
