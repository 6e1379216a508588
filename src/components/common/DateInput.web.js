import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { fontSize } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { FieldBox } from './FieldBox';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** DateInput on the browser's own date and time inputs. */
export function DateInput({ label, mode, value, onChange, min, max, invalid }) {
    const { colors, dark } = useAppTheme();
    // While it has focus the input keeps its own text, since a half-typed date reads as empty.
    const [typed, setTyped] = useState(null);
    const toText = (date) => (date ? format(date, PATTERNS[mode]) : '');

    function handleChange({ target }) {
        setTyped((current) => (current === null ? null : target.value));
        const picked = parse(target.value, PATTERNS[mode], value ?? new Date());
        if (isValid(picked)) onChange(picked);
    }

    return (
        <FieldBox focused={typed !== null} invalid={invalid}>
            <input
                type={mode}
                aria-label={label}
                aria-invalid={invalid}
                value={typed ?? toText(value)}
                min={toText(min)}
                max={toText(max)}
                onChange={handleChange}
                onFocus={() => setTyped(toText(value))}
                onBlur={() => setTyped(null)}
                style={{ ...inputStyle, color: colors.text, colorScheme: dark ? 'dark' : 'light' }}
            />
        </FieldBox>
    );
}

const inputStyle = {
    flex: 1,
    minWidth: 0,
    height: 46,
    padding: 0,
    border: 0,
    outline: 0,
    background: 'none',
    font: `${fontSize.body}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
