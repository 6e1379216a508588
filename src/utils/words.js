/** "1 seat", "3 seats", "1,200 people". */
export function plural(count, one, many = `${one}s`) {
    return `${count.toLocaleString()} ${count === 1 ? one : many}`;
}

/** "Host · Leads Tempo", leaving out the facts that are empty. */
export const joinFacts = (facts) => facts.filter(Boolean).join(' · ');

/** The first letters of a name's first and last words, or nothing for a name without letters. */
export function initialsOf(name) {
    const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
    return (letters.length > 2 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}
