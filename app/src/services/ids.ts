import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no global `crypto`, so uuid is handed its random bytes. */
export function newId(): string {
    return v4({ random: getRandomBytes(16) });
}
