import { useEffect, useId } from 'react';
import { addLayer } from '../../hooks/useFrontLayer';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/** Goes last inside every `Modal`, so that dialogs and toasts show above it. */
export function ModalOverlays() {
    const layer = useId();
    useEffect(() => addLayer(layer), [layer]);
    return (
        <>
            <DialogHost layer={layer} />
            <ToastHost layer={layer} />
        </>
    );
}
