import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { LinkRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { useTask } from '@/hooks/useTask';
import { api } from '@/services/api';
import { hasFile, openFile, writeFile } from '@/services/fileStore';
import { formatBytes } from '@/services/formatting';
import { watchMailbox } from '@/stores/registry';
import type { Attachment } from '@pfmail/common/messages';

const ICONS: Record<string, IconName> = {
    image: 'image-outline',
    audio: 'musical-notes-outline',
    video: 'videocam-outline',
    message: 'mail-outline',
};
const UNSAFE_IN_FILENAME = /^\.+|[^\p{L}\p{N} ._()-]/gu;
const MAX_FILENAME_LENGTH = 80;

async function openAttachment({ id, filename, mime }: Attachment): Promise<void> {
    // The sender chose the name, so it must not be able to leave its folder. Its end holds the extension.
    const name = `attachments/${id}/${filename.slice(-MAX_FILENAME_LENGTH).replace(UNSAFE_IN_FILENAME, '_') || id}`;
    if (!(await hasFile(name))) {
        const isSameMailbox = watchMailbox();
        const { data } = await api.get<ArrayBuffer>(`/attachments/${id}`, { responseType: 'arraybuffer', timeout: 0 });
        if (!isSameMailbox()) return;
        await writeFile(name, new Uint8Array(data));
    }
    await openFile(name, mime);
}

function AttachmentRow({ attachment }: { attachment: Attachment }): ReactNode {
    const { t } = useTranslation();
    const { run, isBusy, error } = useTask();
    return (
        <LinkRow
            icon={error ? 'alert-circle' : (ICONS[attachment.mime.split('/')[0] ?? ''] ?? 'document-text-outline')}
            label={attachment.filename}
            detail={error ?? (isBusy ? t('common.loading') : formatBytes(attachment.sizeBytes))}
            isDestructive={error !== null}
            endIcon={error ? 'refresh' : 'download-outline'}
            onPress={() => !isBusy && run(() => openAttachment(attachment))}
        />
    );
}

export function Attachments({ attachments }: { attachments: Attachment[] }): ReactNode {
    const { t } = useTranslation();
    if (attachments.length === 0) return null;
    return (
        <Section title={t('mail.attachments', { count: attachments.length })}>
            {attachments.map((attachment) => (
                <AttachmentRow key={attachment.id} attachment={attachment} />
            ))}
        </Section>
    );
}
