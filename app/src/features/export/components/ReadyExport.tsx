import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Share } from 'react-native';
import { Banner } from '@/components/Banner';
import { LinkRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { formatBytes, formatMoment } from '@/services/formatting';
import { showToast } from '@/stores/useFeedbackStore';
import type { ExportJob } from '@pfmail/common/exports';

export function ReadyExport({ job: { url, expiresAt, messagesWritten, sizeBytes } }: { job: ExportJob }): ReactNode {
    const { t } = useTranslation();
    if (!url || !expiresAt) return null;
    const copy = async (): Promise<void> => {
        if (await setStringAsync(url)) showToast({ text: t('exporting.copied') });
    };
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
                    <LinkRow icon="link-outline" label={t('exporting.copyLink')} endIcon={null} onPress={copy} />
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
