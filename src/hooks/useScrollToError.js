import { createContext, useContext, useEffect, useRef, useState } from 'react';

/** The set of a form's views that show an error. */
export const FaultyFieldsContext = createContext(null);

/** A ref for a field's view, by which the form around it finds the field while it is `faulty`. */
export function useFaultyField(faulty) {
    const fields = useContext(FaultyFieldsContext);
    const view = useRef(null);
    useEffect(() => {
        if (faulty) fields?.add(view);
        return () => fields?.delete(view);
    }, [fields, faulty]);
    return view;
}

/** `scrollToError` brings the highest of `faultyFields`, inside `content`, into `scrollView`'s sight. */
export function useScrollToError() {
    const scrollView = useRef(null);
    const content = useRef(null);
    const [faultyFields] = useState(() => new Set());
    const [request, setRequest] = useState(0);

    // As an effect, it runs once the errors are drawn.
    useEffect(() => {
        if (faultyFields.size === 0) return;
        const topOf = (view) =>
            new Promise((resolve) =>
                view.current.measureLayout(content.current, (_x, y) => resolve(y)),
            );
        Promise.all([...faultyFields].map(topOf)).then((tops) =>
            scrollView.current?.scrollTo({ y: Math.min(...tops) }),
        );
    }, [faultyFields, request]);

    return {
        scrollView,
        content,
        faultyFields,
        scrollToError: () => setRequest((count) => count + 1),
    };
}
