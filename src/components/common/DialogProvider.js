import { useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ConfirmContext, QuestionContext } from '../../hooks/useConfirm';
import { DialogHost } from './DialogHost';

/** Lets its children ask questions with `useConfirm`. A new question dismisses an open one. */
export function DialogProvider({ children }) {
    const [question, setQuestion] = useState(null);
    const resolveLatest = useRef(null);

    const confirm = useCallback((options) => {
        Keyboard.dismiss();
        resolveLatest.current?.(false);
        return new Promise((resolve) => {
            resolveLatest.current = resolve;
            setQuestion({
                ...options,
                answer(value) {
                    setQuestion(null);
                    resolve(value);
                },
            });
        });
    }, []);

    return (
        <ConfirmContext value={confirm}>
            <QuestionContext value={question}>
                <View
                    collapsable={false}
                    importantForAccessibility={question ? 'no-hide-descendants' : 'auto'}
                    style={styles.app}
                >
                    {children}
                </View>
                <DialogHost />
            </QuestionContext>
        </ConfirmContext>
    );
}

const styles = StyleSheet.create({
    app: { flex: 1 },
});
