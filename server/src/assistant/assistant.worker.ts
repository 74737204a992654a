import type { Correction } from '@pfmail/common/assistant';
import { proofread } from './proofread';

/** A panic leaves Harper's memory unusable. Exiting ends only this thread, and the next call starts a new one. */
export default (text: string): Promise<Correction[]> => proofread(text).catch(() => process.exit(1));
