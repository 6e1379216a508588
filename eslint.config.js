import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// A layer may import from those after it, never from those before.
const APP_LAYERS = [
    ['./index.js', './App.js'],
    ['./src/navigation'],
    ['./src/screens'],
    ['./src/components'],
    ['./src/hooks'],
    ['./src/services'],
    ['./src/constants', './src/utils'],
];
const APP = APP_LAYERS.flat();

const IMPORT_ZONES = [
    ...APP_LAYERS.slice(1).map((target, index) => ({
        target,
        from: APP_LAYERS.slice(0, index + 1).flat(),
        message: 'Imports run one way: navigation, screens, components, hooks, services, utils.',
    })),
    { target: APP, from: './server', message: 'The app and the server share only rules/.' },
    { target: './server', from: APP, message: 'The app and the server share only rules/.' },
    { target: './rules', from: [...APP, './server'], message: 'rules/ stands alone.' },
    {
        target: [...APP, './server', './rules', './app.config.js'],
        from: ['./dev', './test', './bench'],
        message: 'Nothing that ships may import development code.',
    },
];

const COLOUR_CODE = String.raw`/^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|\b(rgb|hsl)a?\(/i`;
const COLOUR_LITERALS = [
    `Literal[value=${COLOUR_CODE}]`,
    `TemplateElement[value.raw=${COLOUR_CODE}]`,
    'Literal[value=/^(white|black|red|green|blue|gray|grey|pink)$/]',
].map((selector) => ({ selector, message: 'Take colours from the theme in src/constants/.' }));

// Node and Chromium have these, so no test would notice that they throw on a phone.
const NOT_IN_HERMES = [
    { property: 'toSorted' },
    { property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((member) => ({ ...member, message: 'Hermes, the engine on phones, lacks it.' }));

const WHOLE_LIBRARIES = ['date-fns', '@expo/vector-icons'].map((name) => ({
    name,
    message: 'Import by subpath, or the bundle carries the whole library.',
}));

const withoutBrowserGlobals = Object.fromEntries(
    Object.keys(globals.browser).map((name) => [name, 'off']),
);

export default defineConfig([
    globalIgnores(['**/.expo', '**/dist', 'ios', 'android', 'coverage', 'test-results']),
    expo,
    {
        languageOptions: { ecmaVersion: 'latest' },
        rules: {
            'no-console': 'error',
            'prefer-const': 'error',
            'import/no-restricted-paths': [
                'error',
                { basePath: import.meta.dirname, zones: IMPORT_ZONES },
            ],
        },
    },
    {
        files: ['App.js', 'src/**'],
        ignores: ['src/constants/**'],
        rules: { 'no-restricted-syntax': ['error', ...COLOUR_LITERALS] },
    },
    {
        files: ['App.js', 'src/**', 'rules/**'],
        rules: {
            'no-restricted-properties': ['error', ...NOT_IN_HERMES],
            'no-restricted-imports': ['error', ...WHOLE_LIBRARIES],
        },
    },
    {
        files: ['rules/**', 'server/**'],
        languageOptions: {
            globals: { ...withoutBrowserGlobals, ...globals['shared-node-browser'] },
        },
    },
    {
        files: ['server/**', 'dev/**', 'test/**', 'bench/**', '.ci/**', '*.config.{js,cjs}'],
        languageOptions: { globals: globals.nodeBuiltin },
        // These guard the inlining that Metro does, which Node has no need of.
        rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
    },
    { files: ['**/*.cjs'], languageOptions: { sourceType: 'commonjs', globals: globals.node } },
    // Playwright reads a fixture's needs from its first parameter, even when it has none.
    {
        files: ['test/browser/**'],
        rules: { 'no-empty-pattern': ['warn', { allowObjectPatternsAsParameters: true }] },
    },
    { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
    { files: ['dev/**', 'bench/**', '.ci/**', 'server/main.js'], rules: { 'no-console': 'off' } },
]);
