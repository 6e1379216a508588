import { noop, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { useIdempotencyKey } from '../../../src/hooks/useIdempotencyKey';
import { ShowToastContext } from '../../../src/hooks/useToast';
import { useWrite } from '../../../src/hooks/useWrite';
import { ApiError } from '../../../src/services/ApiError';
import { createQueryClient } from '../../../src/services/queryClient';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const toast = jest.fn();

async function failToWrite(mutationFn) {
    const queryClient = createQueryClient();
    const wrapper = ({ children }) => (
        <QueryClientProvider client={queryClient}>
            <ShowToastContext value={toast}>{children}</ShowToastContext>
        </QueryClientProvider>
    );
    function useTitleForm() {
        const form = useForm({ defaultValues: { title: '' } });
        return { errors: form.formState.errors, write: useWrite({ mutationFn, form }) };
    }
    const { result } = renderHook(useTitleForm, { wrapper });
    act(() => result.current.write.mutate());
    await waitFor(() => expect(result.current.write.isError).toBe(true));
    return result.current.errors;
}

const invalid = (fields) => () =>
    Promise.reject(new ApiError({ status: 400, code: 'invalid', message: 'Check it', fields }));

test('a write made offline is refused, and not replayed later', async () => {
    const send = jest.fn();
    onlineManager.setOnline(false);
    await failToWrite(send);
    await act(async () => onlineManager.setOnline(true));
    expect(toast).toHaveBeenCalledWith("You're offline");
    expect(send).not.toHaveBeenCalled();
});

test("a field's error goes beside the field", async () => {
    const errors = await failToWrite(invalid({ title: 'Too short' }));
    expect(errors.title.message).toBe('Too short');
    expect(toast).not.toHaveBeenCalled();
});

test('an error for a field that the form lacks is still shown', async () => {
    await failToWrite(invalid({ timeZone: 'Unknown zone' }));
    expect(toast).toHaveBeenCalledWith('Check it');
});

test('an idempotency key is reused only for a retry of the same body', async () => {
    const lost = new Error('No answer');
    const create = jest.fn().mockRejectedValueOnce(lost).mockRejectedValueOnce(lost);
    const { result } = renderHook(() => useIdempotencyKey(create));
    for (const title of ['Run', 'Run', 'Ride', 'Ride']) await result.current({ title }).catch(noop);

    const [first, retry, changed, afterSuccess] = create.mock.calls.map(([, key]) => key);
    expect(retry).toBe(first);
    expect(new Set([first, changed, afterSuccess]).size).toBe(3);
});
