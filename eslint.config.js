import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';

const NODE_CODE = ['api/**', 'bench/**', 'e2e/**', 'scripts/**', 'testing/**', 'domain/**/__tests__/**', '*.config.*'];
const DEVICE = [
    'axios',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'idb-keyval',
    'expo-*',
    '!expo-status-bar',
];
const folders = (...names) => names.flatMap((name) => [`@/${name}`, `@/${name}/**`, `../**/${name}/**`]);
const SCREENS = folders('app', 'components', 'context');
const BACKEND = folders('api', 'testing', 'scripts');

/** Imports run one way: screens → stores → services → domain, and api → domain. */
const wall = (files, group, message) => ({
    files,
    ignores: ['**/__tests__/**'],
    rules: {'no-restricted-imports': ['error', {patterns: [{group, message}]}]},
});

const UNGUARDED_PRESS = {
    selector: 'ImportSpecifier[imported.name=/^(Pressable|Touchable)/]',
    message: 'Use Tap, which ignores the second tap of a double tap.',
};

/** The backend's features, lowest first. Each imports only those before it. */
const FEATURES = [
    'members',
    'notifications',
    'outgoing',
    'attachments',
    'tasks',
    'work',
    'schedule',
    'rules',
    'contracts',
    'payroll',
    'parents',
    'home',
    'staffing',
    'accounts',
    'postings',
];

const unplaced = readdirSync(new URL('api/features', import.meta.url)).find(
    (name) => name !== 'index.js' && !FEATURES.includes(name),
);
if (unplaced) throw new Error(`Give api/features/${unplaced} its place in FEATURES, in eslint.config.js.`);

const featureOrder = FEATURES.slice(0, -1).map((name, place) => ({
    target: `api/features/${name}`,
    from: FEATURES.slice(place + 1).map((higher) => `api/features/${higher}`),
    message: 'Feature folders import one way.',
}));

export default defineConfig([
    globalIgnores(['dist', 'data', '.expo', '.cache', 'test-results', 'ios', 'android']),
    js.configs.recommended,
    expo,
    {
        settings: {'import/resolver': {typescript: {project: './jsconfig.json'}}},
        rules: {
            'no-unused-vars': ['error', {argsIgnorePattern: '^_', varsIgnorePattern: '^_'}],
            'import/named': 'error',
            'prefer-const': 'error',
            'react/prop-types': 'error',
            'react/no-unused-prop-types': 'error',
        },
    },
    {files: NODE_CODE, languageOptions: {globals: globals.node}, rules: {'react-hooks/rules-of-hooks': 'off'}},
    {files: ['**/__tests__/**', 'testing/jest/**'], languageOptions: {globals: {...globals.jest, ...globals.node}}},
    {
        files: ['public/service-worker.js'],
        languageOptions: {globals: {...globals.serviceworker, VERSION: 'readonly', FILES: 'readonly'}},
    },
    wall(
        ['app/**', 'components/**', 'context/**', 'helpers/**'],
        [...folders('services'), ...BACKEND, ...DEVICE],
        'Screens reach the network and the device through stores.',
    ),
    {
        files: ['app/**', 'components/**'],
        ignores: ['components/Tap.jsx'],
        rules: {'no-restricted-syntax': ['error', UNGUARDED_PRESS]},
    },
    wall(['stores/**'], [...SCREENS, ...BACKEND, ...DEVICE], 'Stores use services and know no screens.'),
    wall(['services/**'], [...SCREENS, ...BACKEND, ...folders('stores')], 'Services know only the domain.'),
    wall(
        ['api/**'],
        [...SCREENS, ...folders('stores', 'services', 'helpers', 'testing'), '@/**'],
        'The backend shares only the domain with the app.',
    ),
    {
        files: ['api/features/**'],
        ignores: ['**/__tests__/**'],
        rules: {'import/no-restricted-paths': ['error', {basePath: import.meta.dirname, zones: featureOrder}]},
    },
    wall(
        ['domain/**'],
        [...SCREENS, ...BACKEND, ...folders('stores', 'services'), '@/**', 'react*', 'kysely', 'node:*'],
        'The domain is pure.',
    ),
    {
        files: ['domain/**'],
        ignores: ['**/__tests__/**'],
        rules: {
            'no-restricted-properties': [
                'error',
                {object: 'Date', property: 'now', message: 'The time is an argument.'},
            ],
        },
    },
]);
