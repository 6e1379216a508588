import { Linking, Platform } from 'react-native';

export const coordinates = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

function placeUrl(point, label) {
    const at = coordinates(point);
    const name = encodeURIComponent(label || 'Meeting point');
    if (Platform.OS !== 'android') return `https://maps.apple.com/?ll=${at}&q=${name}`;
    // A geo address ends its label at a bracket, which encodeURIComponent leaves alone.
    return `geo:${at}?q=${at}(${name.replaceAll('(', '%28').replaceAll(')', '%29')})`;
}

/** Shows a place in the phone's own maps app. Rejects if the phone has none. */
export function openInMaps(point, label) {
    return Linking.openURL(placeUrl(point, label));
}
