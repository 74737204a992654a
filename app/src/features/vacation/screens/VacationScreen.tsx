import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailFrame } from '@/components/Frames';
import { OnceLoaded } from '@/components/OnceLoaded';
import { useVacationStore } from '@/stores/useVacationStore';
import { VacationForm } from '../components/VacationForm';

export function VacationScreen(): ReactNode {
    const { t } = useTranslation();
    const vacation = useVacationStore((store) => store.vacation);

    if (vacation) return <VacationForm saved={vacation} />;
    return (
        <DetailFrame title={t('vacation.title')}>
            <OnceLoaded store={useVacationStore} />
        </DetailFrame>
    );
}
