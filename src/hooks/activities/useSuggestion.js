import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

/** Keeps a field in step with a suggested value, until the person gives it one of their own. */
export function useSuggestion(name, value) {
    const { getValues, setValue } = useFormContext();
    const suggested = JSON.stringify(value);
    const previous = useRef(suggested);

    useEffect(() => {
        const follows = JSON.stringify(getValues(name)) === previous.current;
        if (follows && suggested !== previous.current) setValue(name, JSON.parse(suggested));
        previous.current = suggested;
    }, [name, suggested, getValues, setValue]);
}
