import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailFrame } from '@/components/Frames';
import { ErrorState, LoadingState } from '@/components/States';
import { useTask } from '@/hooks/useTask';
import { useVacationStore } from '@/stores/useVacationStore';
import { VacationForm } from '../components/VacationForm';

export function VacationScreen(): ReactNode {
    const { t } = useTranslation();
    const { vacation, load } = useVacationStore();
    const { run, error } = useTask();
    useEffect(() => void run(load), [run, load]);

    if (vacation) return <VacationForm saved={vacation} />;
    return (
        <DetailFrame title={t('vacation.title')}>
            {error ? <ErrorState text={error} onRetry={() => run(load)} /> : <LoadingState />}
        </DetailFrame>
    );
}
