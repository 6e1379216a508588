/** The theme colours that go together in a tinted pill or notice. */
export const TONES = {
    neutral: { fill: 'field', ink: 'text', accent: 'brand' },
    info: { fill: 'tint', ink: 'onTint' },
    success: { fill: 'successTint', ink: 'success' },
    warning: { fill: 'warningTint', ink: 'warning' },
    error: { fill: 'errorTint', ink: 'error' },
};
