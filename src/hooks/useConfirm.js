import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);
export const QuestionContext = createContext(null);

/**
 * Gives a function that asks a question in a dialog. It resolves to true, or to the chosen value
 * where there are `choices`, and to false when the person backs out.
 * @returns {(question: {
 *     title: string,
 *     message?: string,
 *     confirmLabel?: string,
 *     cancelLabel?: string,
 *     danger?: boolean,
 *     choices?: { value: *, label: string, danger?: boolean }[],
 * }) => Promise<*>}
 */
export function useConfirm() {
    return useContext(ConfirmContext);
}

/** The question now on screen with its `answer` function, or null. */
export function useOpenQuestion() {
    return useContext(QuestionContext);
}
