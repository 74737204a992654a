/** Stand-ins for what only a phone has. Everything else in these tests is the real thing. */

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: box(844),
        measureFirstChildLayout: box(844),
        measureItemLayout: box(84),
    };
});

jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: async () => {} }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'UTC' }] }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `pfmail://${path.replace(/^\//, '')}` }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-network', () => require('./phone').network);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-file-system', () => require('./phone').fileSystem);
jest.mock('expo-web-browser', () => require('./phone').browser);
globalThis.FormData = require('./phone').PhoneFormData;

jest.mock('expo-crypto', () => {
    const crypto = require('node:crypto');
    return {
        getRandomBytes: (count: number) => new Uint8Array(crypto.randomBytes(count)),
        getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
        digestStringAsync: async (_algorithm: string, text: string) => crypto.hash('sha256', text, 'base64'),
        CryptoDigestAlgorithm: {},
        CryptoEncoding: {},
    };
});
jest.mock('expo-auth-session', () => ({
    ...jest.requireActual('expo-auth-session'),
    makeRedirectUri: ({ scheme, path }: Record<string, string>) => `${scheme}://${path}`,
}));
jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: jest.fn(async () => 'id'),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
}));
