// The library's own clean-up first pauses, while the app still runs. app.tsx ends the app at once.
import '@testing-library/react-native/dont-cleanup-after-each';
import { configure } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
// A first render compiles most of the app.
configure({ asyncUtilTimeout: 30_000 });

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE, screen: PHONE });
// The preset's View lacks this method of a phone's. Nothing is laid out here, so the whole window is left free.
Object.assign(View.prototype, { getBoundingClientRect: () => ({ bottom: 0 }) });
