import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

/** Where stores are saved. Android allows 6 MB in all, so anything large belongs in the file store. */
export const savedStorage: StateStorage = AsyncStorage;

/** A phone runs one copy of the app, so only a browser's other tabs can save. */
export function whenSavedElsewhere(_name: string, _listener: () => void): void {}
