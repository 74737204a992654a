import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { LinkRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { useTask } from '@/hooks/useTask';
import { openFile } from '@/services/fileStore';
import { formatBytes } from '@/services/formatting';
import { saveAttachment } from '@/stores/attachmentFiles';
import type { Attachment } from '@pfmail/common/messages';

const ICONS: Record<string, IconName> = {
    image: 'image-outline',
    audio: 'musical-notes-outline',
    video: 'videocam-outline',
    message: 'mail-outline',
};

async function openAttachment(attachment: Attachment): Promise<void> {
    const name = await saveAttachment(attachment);
    if (name) await openFile(name, attachment.mime);
}

export function AttachmentRow({ attachment }: { attachment: Attachment }): ReactNode {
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
