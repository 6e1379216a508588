import { useSyncExternalStore } from 'react';

// A native modal covers the whole app, so dialogs and toasts are drawn inside the newest one.
let layers = [];
const listeners = new Set();

function setLayers(next) {
    layers = next;
    listeners.forEach((listener) => listener());
}

function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** Records that a modal opened, and returns the function that records its closing. */
export function addLayer(layer) {
    setLayers([...layers, layer]);
    return () => setLayers(layers.filter((other) => other !== layer));
}

/** The name of the modal in front, or undefined when none is open. */
export function useFrontLayer() {
    return useSyncExternalStore(subscribe, () => layers.at(-1));
}
