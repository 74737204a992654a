import type { Folder } from '@pfmail/common/organising';
import { byName, createRecordStore } from './recordStore';

export type SavedFolder = Omit<Folder, 'userId'>;

export const useFolderStore = createRecordStore<SavedFolder>('folders', byName);
