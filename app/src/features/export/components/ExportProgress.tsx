import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { ExportJob } from '@pfmail/common/exports';

export function ExportProgress({ job }: { job: ExportJob }): ReactNode {
    const { t } = useTranslation();
    const { state, messagesWritten: written, messagesTotal: total } = job;
    const title = t(state === 'queued' ? 'exporting.queued' : 'exporting.running');
    return (
        <Section footer={t('exporting.mayLeave')}>
            <View className="gap-2 p-4">
                <Text weight="semibold">{title}</Text>
                <ProgressBar label={title} progress={total > 0 ? written / total : 0} />
                {total > 0 && (
                    <Text size="detail" tone="quiet">
                        {t('exporting.progress', { written, total })}
                    </Text>
                )}
            </View>
        </Section>
    );
}
