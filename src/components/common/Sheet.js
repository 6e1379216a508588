import { Modal } from 'react-native';
import { useOpenQuestion } from '../../hooks/useConfirm';
import { ModalOverlays } from './ModalOverlays';
import { SheetPanel } from './SheetPanel';

/**
 * A panel that rises from the foot of the screen. It leaves at once, because iOS cannot open the
 * next sheet or picker while a modal is still sliding away.
 * @param {object} props
 * @param {Function} props.onClose Called by the backdrop, the Close button and Android's back.
 * @param {React.ReactNode} [props.footer] Pinned above the keyboard.
 * @param {boolean} [props.scroll] Turn it off when the child scrolls by itself.
 * @param {boolean} [props.flush] No gutter, for rows that pad themselves.
 * @param {boolean} [props.tall] Takes all the height on offer, for a list or a map.
 */
export function Sheet({ visible, onClose, title, ...panel }) {
    const question = useOpenQuestion();
    if (!visible) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={() => (question ? question.answer(false) : onClose())}
        >
            <SheetPanel title={title} onClose={() => onClose()} {...panel} />
            <ModalOverlays />
        </Modal>
    );
}
