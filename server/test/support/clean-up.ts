import { afterAll } from 'vitest';
import { removeScratchFolders } from './settings';

// Vitest ends its workers without an exit event.
afterAll(removeScratchFolders);
