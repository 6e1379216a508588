import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

export async function press(name, role = 'button') {
    const control = await screen.findByRole(role, { name, disabled: false });
    await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
}

/** Android hands its back button to the modal in front, and to the app only when there is none. */
export function pressAndroidBack() {
    const modal = screen
        .UNSAFE_queryAllByType(Modal)
        .findLast(({ props }) => props.visible !== false);
    return act(async () => {
        if (modal) modal.props.onRequestClose();
        else DeviceEventEmitter.emit('hardwareBackPress');
    });
}

export async function expectText(text) {
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

export function expectNoText(text) {
    return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
