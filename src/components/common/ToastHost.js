import { useContext } from 'react';
import { useFrontLayer } from '../../hooks/useFrontLayer';
import { ToastContext } from '../../hooks/useToast';
import { Toast } from './Toast';

/** Draws the current toast, if `layer` is the one in front. The app's own layer has no name. */
export function ToastHost({ layer }) {
    const toast = useContext(ToastContext);
    const frontLayer = useFrontLayer();
    if (!toast || layer !== frontLayer) return null;
    return <Toast key={toast.message} {...toast} />;
}
