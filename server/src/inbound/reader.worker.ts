import { workerData } from 'piscina';
import { readMessage } from '@/reading/read-message';
import type { Reading, ReadingTask } from '@/reading/reading';
import { resolverFor } from '@/runtime/dns';

const resolve = resolverFor(workerData);

export default (task: ReadingTask): Promise<Reading> => readMessage(task, resolve);
