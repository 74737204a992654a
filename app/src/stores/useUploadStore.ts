/** Picked files on their way to the server. Each stays in the file store until it is there, so none is lost offline. */
import { isCancel, type AxiosProgressEvent } from 'axios';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { create } from 'zustand';
import { api, describeError } from '@/services/api';
import { formPartOf, keepPickedFile, removeFile } from '@/services/fileStore';
import { newId } from '@/services/ids';
import type { Attachment } from '@pfmail/common/messages';
import { MINUTE_MS } from '@pfmail/common/time';
import { registerStore } from './registry';

export type AttachedFile = Omit<Attachment, 'messageId'>;

interface UploadStatus {
    /** From 0 to 1. */
    progress: number;
    error?: string;
}

const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

const running = new Map<string, { done: Promise<void>; controller: AbortController }>();

/** By attachment id. A file that the server has is not listed. */
export const useUploadStore = create<Record<string, UploadStatus | undefined>>(() => ({}));
registerStore(useUploadStore, { onWipe: () => running.forEach(({ controller }) => controller.abort()) });

const storedName = (id: string): string => `uploads/${id}`;
const report = (id: string, status?: UploadStatus): void => useUploadStore.setState({ [id]: status });

export async function holdForUpload(asset: DocumentPickerAsset): Promise<AttachedFile> {
    const id = newId();
    await keepPickedFile(storedName(id), asset);
    return { id, filename: asset.name, mime: asset.mimeType || 'application/octet-stream', sizeBytes: asset.size ?? 0 };
}

async function post({ id, filename, mime }: AttachedFile, signal: AbortSignal): Promise<void> {
    const part = await formPartOf(storedName(id), mime);
    if (!part) return;
    const form = new FormData();
    form.append('id', id);
    form.append('filename', filename);
    form.append('file', part);
    report(id, { progress: 0 });
    const onUploadProgress = ({ progress = 0 }: AxiosProgressEvent): void => {
        // axios throttles these, so the last can come after the answer.
        if (running.has(id)) report(id, { progress });
    };
    await api.post('/attachments', form, { signal, onUploadProgress, timeout: UPLOAD_TIMEOUT_MS });
    await removeFile(storedName(id));
}

/** Resolves once the server has the file. It joins an upload that is under way, and repeats none that is done. */
export function upload(file: AttachedFile): Promise<void> {
    const { id } = file;
    const underWay = running.get(id);
    if (underWay) return underWay.done;
    const controller = new AbortController();
    const done = post(file, controller.signal)
        .finally(() => running.delete(id))
        .then(
            () => report(id),
            (error: unknown) => {
                report(id, isCancel(error) ? undefined : { progress: 0, error: describeError(error) });
                throw error;
            },
        );
    running.set(id, { done, controller });
    return done;
}

export function abandonUpload({ id }: AttachedFile): void {
    running.get(id)?.controller.abort();
    void removeFile(storedName(id));
}
