import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/Rows';
import { formatDay, today } from '@/services/formatting';
import { useVacationStore } from '@/stores/useVacationStore';
import type { VacationFields } from '@pfmail/common/vacation';

function statusOf({ enabled, start, end }: VacationFields): string {
    if (!enabled || (end && end < today())) return t('vacation.off');
    if (start && start > today()) return t('vacation.from', { day: formatDay(start) });
    return end ? t('vacation.until', { day: formatDay(end) }) : t('vacation.on');
}

export function VacationRow(): ReactNode {
    const navigation = useNavigation();
    const vacation = useVacationStore((store) => store.vacation);
    return (
        <LinkRow
            icon="sunny-outline"
            label={t('vacation.title')}
            value={vacation ? statusOf(vacation) : undefined}
            onPress={() => navigation.navigate('Vacation')}
        />
    );
}
