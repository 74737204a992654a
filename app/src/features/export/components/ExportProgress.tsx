import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { ExportJob } from '@pfmail/common/exports';

export function ExportProgress({ job }: { job: ExportJob }): ReactNode {
    const { t } = useTranslation();
    const { state, messagesWritten: written, messagesTotal: total } = job;
    const title = t(state === 'queued' ? 'exporting.queued' : 'exporting.running');
    const percent = total > 0 ? Math.floor((100 * written) / total) : 0;
    return (
        <Section footer={t('exporting.mayLeave')}>
            <View className="gap-2 p-4">
                <Text weight="semibold">{title}</Text>
                <View
                    accessible
                    role="progressbar"
                    aria-label={title}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    className="h-2 overflow-hidden rounded-full bg-divider"
                >
                    <View className="h-full bg-accent-fill" style={{ width: `${percent}%` }} />
                </View>
                {total > 0 && (
                    <Text size="detail" tone="quiet">
                        {t('exporting.progress', { written, total })}
                    </Text>
                )}
            </View>
        </Section>
    );
}
