import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/dialogs';
import { useTask } from '@/hooks/useTask';
import { api } from '@/services/api';
import { formatBytes } from '@/services/formatting';
import type { Draft } from '@/stores/useDraftStore';
import { holdForUpload, type AttachedFile } from '@/stores/useUploadStore';
import type { Page } from '@pfmail/common/api';
import type { CompanionDocument } from '@pfmail/common/companions';
import type { Attachment } from '@pfmail/common/messages';
import { fitInOneMessage } from '@pfmail/common/sending';
import type { Edit } from './useDraft';

interface Attaching {
    fromDevice: () => void;
    fromDocuments: () => void;
    isBusy: boolean;
    /** Why the last choice was not attached. */
    problem: string | null;
}

export function useAttaching({ attachments }: Draft, edit: Edit): Attaching {
    const { t } = useTranslation();
    const { run, isBusy, error } = useTask();
    const [refusal, setRefusal] = useState<string | null>(null);
    const attempt = (work: () => Promise<void>): void => {
        setRefusal(null);
        void run(work);
    };
    const add = (file: AttachedFile): void => edit((draft) => ({ attachments: [...draft.attachments, file] }));
    const refuse = (filenames: string[]): void =>
        setRefusal(`${t('compose.notAttached', { filenames: filenames.join(', ') })} ${t('compose.tooLarge')}`);

    const pickFiles = async (): Promise<void> => {
        const { assets } = await getDocumentAsync({ multiple: true, base64: false });
        const attached = [...attachments];
        const leftOut: string[] = [];
        for (const asset of assets ?? []) {
            if (fitInOneMessage([...attached, { sizeBytes: asset.size ?? 0 }])) {
                const file = await holdForUpload(asset);
                attached.push(file);
                add(file);
            } else leftOut.push(asset.name);
        }
        if (leftOut.length > 0) refuse(leftOut);
    };

    const attachDocument = async (document: CompanionDocument): Promise<void> => {
        if (!fitInOneMessage([...attachments, document])) return refuse([document.filename]);
        add((await api.post<Attachment>('/attachments', { documentId: document.id })).data);
    };

    const pickDocument = async (): Promise<void> => {
        const { items } = (await api.get<Page<CompanionDocument>>('/companions/documents')).data;
        if (items.length === 0) return setRefusal(t('compose.noDocuments'));
        showMenu(
            t('compose.chooseDocument'),
            items.map((document) => ({
                icon: 'document-text-outline',
                label: document.filename,
                detail: formatBytes(document.sizeBytes),
                onPress: () => attempt(() => attachDocument(document)),
            })),
        );
    };

    return {
        fromDevice: () => attempt(pickFiles),
        fromDocuments: () => attempt(pickDocument),
        isBusy,
        problem: error ?? refusal,
    };
}
