const UNCOMPILED = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@shopify/flash-list',
    'nativewind',
    'standard-navigation',
    'uuid',
];

const project = (platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/device.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/src/$1',
        // Real HTTP, where the preset's XMLHttpRequest is a dummy.
        '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
            '<rootDir>/../node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
});

module.exports = {
    projects: ['ios', 'android'].map(project),
    globalSetup: '<rootDir>/test/support/build.js',
    testTimeout: 180_000,
    maxWorkers: 2,
};
