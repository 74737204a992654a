// A browser runs a worklet as it is, and needs neither its source as text nor the code for phones.
const WORKLETS_ON_WEB = [
    'react-native-worklets/plugin',
    { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];

module.exports = (api) => ({
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: api.caller((caller) => caller?.platform === 'web') ? [WORKLETS_ON_WEB] : [],
});
