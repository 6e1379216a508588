import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

const DISMISSAL_MS = 80;

/**
 * A menu in a sheet, which closes when something is chosen.
 * @param {object} props
 * @param {object[]} props.actions MenuRow props. Entries that are false are left out.
 */
export function ActionSheet({ visible, onClose, title = 'Options', actions }) {
    function choose(action) {
        onClose();
        // On iOS a share sheet or photo picker opened now would be dismissed with this one.
        setTimeout(action.onPress, DISMISSAL_MS);
    }

    return (
        <Sheet flush visible={visible} onClose={onClose} title={title}>
            {actions.filter(Boolean).map((action) => (
                <MenuRow
                    key={action.label}
                    right={null}
                    {...action}
                    onPress={() => choose(action)}
                />
            ))}
        </Sheet>
    );
}
