import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/Banner';
import { DetailFrame } from '@/components/Frames';
import { LinkRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { useTask } from '@/hooks/useTask';
import { api } from '@/services/api';
import type { Page } from '@pfmail/common/api';
import { EXPORT_FORMATS, type ExportFormat, type ExportJob } from '@pfmail/common/exports';
import { SECOND_MS } from '@pfmail/common/time';

const TONES = { queued: 'quiet', running: 'quiet', ready: 'success', failed: 'error' } as const;

/** The mailbox's one export. It is not cached, since it is of no use without a connection. */
function useExport(): { job?: ExportJob; error?: string | null; start: (format: ExportFormat) => void } {
    const [job, setJob] = useState<ExportJob>();
    const { run, error } = useTask();
    const isUnderWay = job?.state === 'queued' || job?.state === 'running';

    useEffect(() => {
        const load = (): void =>
            void run(async () => setJob((await api.get<Page<ExportJob>>('/exports')).data.items[0]));
        if (!isUnderWay) return load();
        const timer = setInterval(load, SECOND_MS);
        return () => clearInterval(timer);
    }, [run, isUnderWay]);

    const start = (format: ExportFormat): void =>
        void run(async () => setJob((await api.post<ExportJob>('/exports', { format })).data));
    return { job, error, start };
}

function Link({ url }: { url: string }): ReactNode {
    const { t } = useTranslation();
    const [isCopied, setIsCopied] = useState(false);
    return (
        <Section footer={t('exporting.linkFooter')}>
            <LinkRow icon="download-outline" label={t('exporting.download')} onPress={() => Linking.openURL(url)} />
            <LinkRow
                icon="link-outline"
                label={t(isCopied ? 'exporting.copied' : 'exporting.copyLink')}
                endIcon={null}
                onPress={() => setStringAsync(url).then(setIsCopied)}
            />
        </Section>
    );
}

export function ExportScreen(): ReactNode {
    const { t } = useTranslation();
    const { job, error, start } = useExport();
    return (
        <DetailFrame title={t('exporting.title')}>
            <Section footer={t('exporting.footer')}>
                {EXPORT_FORMATS.map((format) => (
                    <LinkRow key={format} label={t(`exporting.formats.${format}`)} onPress={() => start(format)} />
                ))}
            </Section>
            {error ? <Banner tone="error" text={error} /> : null}
            {job && (
                <Banner
                    tone={TONES[job.state]}
                    title={t(`exporting.states.${job.state}`)}
                    text={t('exporting.messages', { count: job.messagesWritten })}
                />
            )}
            {job?.url ? <Link key={job.id} url={job.url} /> : null}
        </DetailFrame>
    );
}
