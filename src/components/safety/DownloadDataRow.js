import { useToast } from '../../hooks/useToast';
import { useWrite } from '../../hooks/useWrite';
import { ApiError } from '../../services/ApiError';
import { downloadMyData } from '../../services/privacy';
import { MenuRow } from '../common/MenuRow';

const NOT_SAVED = "Couldn't save the file. Try again.";

export function DownloadDataRow({ hint }) {
    const toast = useToast();
    const { mutate, isPending } = useWrite({
        mutationFn: downloadMyData,
        silent: true,
        onError: (error) => toast(error instanceof ApiError ? error.message : NOT_SAVED),
    });
    return (
        <MenuRow
            icon="download-outline"
            label="Download my data"
            hint={hint}
            value={isPending && 'Preparing…'}
            right={null}
            disabled={isPending}
            onPress={() => mutate()}
        />
    );
}
