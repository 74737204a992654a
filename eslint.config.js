import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const server = (...folders) => folders.map((folder) => `./server/src/${folder}`);
const app = (...folders) => folders.map((folder) => `./app/src/${folder}`);

/** Imports point one way; docs/architecture.md draws the order. */
const zones = [
    { target: './common', from: ['./server', './app'] },
    { target: './app', from: './server' },
    { target: './server', from: './app' },
    { target: server('reading'), from: './server/src', except: ['./reading'] },
    { target: server('storage'), from: './server/src', except: ['./storage'] },
    { target: './server/src/!(cli|startup|http|inbound)/**', from: server('cli', 'startup', 'http', 'inbound') },
    { target: server('http', 'inbound'), from: server('cli', 'startup') },
    { target: server('startup'), from: server('cli') },
    { target: app('services'), from: app('stores', 'components', 'hooks', 'features', 'navigation', 'routes.ts') },
    { target: app('stores'), from: app('components', 'hooks', 'features', 'navigation') },
    { target: app('components', 'hooks', 'routes.ts'), from: app('features', 'navigation') },
    { target: app('features'), from: app('navigation') },
];

const resolveWith = (project) => ({ 'import-x/resolver-next': [createTypeScriptImportResolver({ project })] });

export default tseslint.config(
    { ignores: ['**/dist/', 'data/', '.cache/', '**/.expo/', 'test-results/'] },
    js.configs.recommended,
    tseslint.configs.recommended,
    {
        plugins: { 'import-x': importX },
        settings: {
            ...resolveWith('tsconfig.json'),
            'import-x/internal-regex': '^(@/|@pfmail/)',
            'import-x/extensions': ['.ts', '.tsx'],
            'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
        },
        rules: {
            eqeqeq: 'error',
            'no-console': 'error',
            'no-undef': 'off',
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'import-x/order': [
                'error',
                { groups: ['builtin', 'external', 'internal', 'parent', 'sibling'], alphabetize: { order: 'asc' } },
            ],
        },
    },
    {
        files: ['{app,common,server}/src/**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: {
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'import-x/no-restricted-paths': ['error', { zones }],
        },
    },
    {
        files: ['app/**'],
        plugins: { 'react-hooks': reactHooks },
        settings: resolveWith('app/tsconfig.json'),
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
    },
    // Expo's tools load their settings as CommonJS, and Jest's mocks are required from inside a factory.
    { files: ['app/*.js', 'app/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
