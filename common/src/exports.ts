import { object, string } from 'yup';
import type { Instant } from './api';

export const EXPORT_FORMATS = ['mbox', 'eml'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportJob {
    id: string;
    userId: string;
    format: ExportFormat;
    state: 'queued' | 'running' | 'ready' | 'failed';
    messagesWritten: number;
    /** Known once it is running. */
    messagesTotal: number;
    sizeBytes: number;
    url: string | null;
    expiresAt: Instant | null;
}

export function isUnderWay({ state }: Pick<ExportJob, 'state'>): boolean {
    return state === 'queued' || state === 'running';
}

/** The body of `POST /exports`. */
export const newExportSchema = object({ format: string().oneOf(EXPORT_FORMATS).required() });
