import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Share } from 'react-native';
import { Banner } from '@/components/Banner';
import { copyText } from '@/components/CopyButton';
import { LinkRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { formatBytes, formatMoment } from '@/services/formatting';
import type { ExportJob } from '@pfmail/common/exports';

export function ReadyExport({ job: { url, expiresAt, messagesWritten, sizeBytes } }: { job: ExportJob }): ReactNode {
    const { t } = useTranslation();
    if (!url || !expiresAt) return null;

    return (
        <>
            <Banner
                tone="success"
                title={t('exporting.ready')}
                text={t('exporting.contents', { count: messagesWritten, size: formatBytes(sizeBytes) })}
            />
            <Section footer={t('exporting.linkFooter', { moment: formatMoment(expiresAt) })}>
                <LinkRow
                    icon="download-outline"
                    label={t('exporting.download')}
                    endIcon={null}
                    onPress={() => Linking.openURL(url)}
                />
                {Platform.OS === 'web' ? (
                    <LinkRow
                        icon="link-outline"
                        label={t('exporting.copyLink')}
                        endIcon={null}
                        onPress={() => copyText(url)}
                    />
                ) : (
                    <LinkRow
                        icon="share-outline"
                        label={t('exporting.shareLink')}
                        endIcon={null}
                        onPress={() => Share.share({ message: url })}
                    />
                )}
            </Section>
        </>
    );
}
