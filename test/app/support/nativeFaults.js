import { StyleSheet } from 'react-native';

const oneOf =
    (...values) =>
    (value) =>
        values.includes(value);
const optional = (isValid) => (value) => value === undefined || value === null || isValid(value);
const isBoolean = oneOf(true, false);
const isString = (value) => typeof value === 'string';
const isLength = (value) => Number.isFinite(value) || /^(auto|-?[\d.]+%)$/.test(value);
const never = () => false;

// The roles in use, each of which React Native knows. Look a new one up before adding it.
const ROLES = `alert alertdialog article button checkbox group heading img link list listitem
    progressbar radio radiogroup searchbox status tab tablist`.split(/\s+/);

const IGNORES_ARIA = /Switch|ActivityIndicator/;

// Android casts each of these to its type, and throws on any other.
const PROPS = [
    [/^role$/, oneOf(...ROLES)],
    [/^(accessible|aria-(busy|disabled|expanded|hidden|selected))$/, isBoolean],
    [/^aria-checked$/, oneOf(true, false, 'mixed')],
    [/^(accessibility(Label|Hint)|aria-(label|valuetext))$/, isString],
    [/^aria-value(min|max|now)$/, Number.isInteger],
    [/^(aria-live|accessibilityLiveRegion)$/, oneOf('none', 'off', 'polite', 'assertive')],
];

const STYLES = [
    [
        /^(fieldSizing|whiteSpace|wordBreak|overflow[XY]|textOverflow|background|grid\w*|transition\w*)$/,
        never,
    ],
    [/^position$/, oneOf('absolute', 'relative', 'static')],
    [/^display$/, oneOf('flex', 'none', 'contents')],
    [/^((min|max)?(width|height)|top|right|bottom|left|(margin|padding)\w*|\w*gap)$/i, isLength],
    [/^(fontSize|lineHeight)$/, (value) => Number.isFinite(value) && value > 0],
    [/^(flex|opacity)$/, Number.isFinite],
];

function breaches(rules, values, prefix = '') {
    return Object.entries(values ?? {})
        .filter(([name, value]) =>
            rules.some(
                ([names, isValid]) => names.test(prefix + name) && !optional(isValid)(value),
            ),
        )
        .map(([name, value]) => `${name} is ${typeof value} ${value}`);
}

/** What a browser forgives in a rendered tree and a phone does not. Takes `screen.toJSON()`. */
export function nativeFaults({ type, props, children }) {
    const own = [
        ...(/^[a-z]/.test(type) ? ['is an HTML element'] : []),
        ...(IGNORES_ARIA.test(type) && props['aria-label'] ? ['needs accessibilityLabel'] : []),
        ...breaches(PROPS, props),
        ...breaches(PROPS, props.accessibilityState, 'aria-'),
        ...breaches(PROPS, props.accessibilityValue, 'aria-value'),
        ...breaches(STYLES, StyleSheet.flatten(props.style)),
        ...(children ?? [])
            .filter((child) => isString(child) && type !== 'Text')
            .map((text) => `holds the bare text "${text}"`),
    ];
    const inner = (children ?? []).filter((child) => !isString(child)).flatMap(nativeFaults);
    return [...own.map((fault) => `${type}: ${fault}`), ...inner];
}
