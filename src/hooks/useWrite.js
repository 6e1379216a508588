import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { ApiError } from '../services/ApiError';
import { useToast } from './useToast';

const OFFLINE = { code: 'offline', message: "You're offline" };

/** Puts a refusal's messages beside the form's fields, and says whether any had a field to go to. */
function showInForm(form, error, fieldOfCode) {
    const field = fieldOfCode[error.code];
    const messages = field ? { [field]: error.message } : (error.fields ?? {});
    const placed = Object.entries(messages).filter(([name]) => form.getValues(name) !== undefined);
    placed.forEach(([name, message], index) => {
        form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
    });
    return placed.length > 0;
}

/**
 * `useMutation` for every write: it is refused while offline, and a failure is always shown.
 * Other options go to the mutation.
 * @param {object} options
 * @param {Array[] | ((result, variables) => Array[])} [options.invalidates] Keys to refresh on success.
 * @param {object} [options.form] A react-hook-form, to show field errors beside its fields.
 * @param {object} [options.fieldOfCode] The field for a refusal, as `{ handle_taken: 'handle' }`.
 * @param {boolean} [options.silent] No toast, for a caller that shows `error` itself.
 */
export function useWrite({
    mutationFn,
    invalidates = [],
    form,
    fieldOfCode = {},
    silent = false,
    onSuccess,
    onError,
    ...options
}) {
    const queryClient = useQueryClient();
    const toast = useToast();

    return useMutation({
        ...options,
        async mutationFn(variables) {
            if (!onlineManager.isOnline()) throw new ApiError(OFFLINE);
            return mutationFn(variables);
        },
        onSuccess(result, variables, ...rest) {
            const handled = onSuccess?.(result, variables, ...rest);
            const keys = Array.isArray(invalidates) ? invalidates : invalidates(result, variables);
            keys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
            return handled;
        },
        onError(error, ...rest) {
            const shownInForm = form && showInForm(form, error, fieldOfCode);
            // A 401 returns to Sign in, with a message of its own.
            if (!shownInForm && !silent && error.status !== 401) toast(error.message);
            return onError?.(error, ...rest);
        },
    });
}
