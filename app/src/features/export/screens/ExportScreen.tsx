import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { DetailFrame } from '@/components/Frames';
import { LinkRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { LoadingState } from '@/components/States';
import { useTask } from '@/hooks/useTask';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { useExportStore } from '@/stores/useExportStore';
import { EXPORT_FORMATS, isUnderWay, type ExportFormat } from '@pfmail/common/exports';
import { ExportProgress } from '../components/ExportProgress';
import { ReadyExport } from '../components/ReadyExport';

export function ExportScreen(): ReactNode {
    const { t } = useTranslation();
    const { job, start } = useExportStore();
    const isOnline = useConnectionStore((store) => store.isOnline);
    const [wasTriedOffline, setTriedOffline] = useState(false);
    const { run, isBusy, error } = useTask();

    const choose = (format: ExportFormat): void => {
        setTriedOffline(!isOnline);
        if (isOnline) void run(() => start(format));
    };
    const failure =
        (wasTriedOffline && t('exporting.needsConnection')) ||
        error ||
        (job?.state === 'failed' && t('exporting.failed'));

    const choice = (
        <>
            {failure && <Banner tone="error" text={failure} />}
            {job && <ReadyExport job={job} />}
            <Section title={t('exporting.choose')} footer={t('exporting.footer')}>
                {EXPORT_FORMATS.map((format) => (
                    <LinkRow
                        key={format}
                        label={t(`exporting.formats.${format}`)}
                        detail={t(`exporting.formatDetails.${format}`)}
                        onPress={() => choose(format)}
                    />
                ))}
            </Section>
        </>
    );
    const progress = job && isUnderWay(job) ? <ExportProgress job={job} /> : isBusy && <LoadingState />;
    return <DetailFrame title={t('exporting.title')}>{progress || choice}</DetailFrame>;
}
