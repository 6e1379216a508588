/** Runs in the page. Lists the controls that are unnamed or too small, and what spills sideways. */
export function findLayoutFaults() {
    const TARGET = 44;
    const CONTROLS = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider']
        .map((role) => `[role=${role}]`)
        .concat('a', 'button', 'input', 'select', 'textarea')
        .join();
    const faults = new Set();

    const nameOf = (element) => (element.ariaLabel ?? element.textContent).trim();
    const note = (fault, element) =>
        faults.add(`${fault}: ${(nameOf(element) || element.outerHTML).slice(0, 80)}`);

    // A strip of chips, tabs or faces scrolls sideways by design, and in no other direction.
    function isInStrip(element) {
        if (!element) return false;
        const { overflowX, overflowY } = getComputedStyle(element);
        return (overflowX === 'auto' && overflowY === 'hidden') || isInStrip(element.parentElement);
    }

    for (const element of document.body.querySelectorAll('*')) {
        if (!element.checkVisibility() || element.closest('[aria-hidden=true], svg')) continue;
        // A mention or a bold name is part of its sentence, which is measured as a whole.
        if (getComputedStyle(element).display === 'inline') continue;
        // A press on the label beside a switch flips it too, so their row is the target.
        const row = element.role === 'switch' && element.closest(':has(> [tabindex="-1"])');
        const { left, right, width, height } = (row || element).getBoundingClientRect();
        const isControl = element.matches(CONTROLS);
        const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);

        if (isControl) {
            if (!/[\p{L}\p{N}]/u.test(nameOf(element))) note('No name', element);
            if (Math.round(Math.min(width, height)) < TARGET)
                note(`Only ${Math.round(width)}x${Math.round(height)}`, element);
        } else if (element.tabIndex === 0 && getComputedStyle(element).cursor === 'pointer') {
            if (!element.role) note('No role', element);
        }
        if ((isControl || hasText) && (left < -1 || right > innerWidth + 1) && !isInStrip(element))
            note('Runs off the side', element);
    }
    if (document.documentElement.scrollWidth > innerWidth) faults.add('The page scrolls sideways');
    return [...faults];
}
