import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailFrame } from '@/components/Frames';
import { OnceLoaded } from '@/components/OnceLoaded';
import { EmptyState } from '@/components/States';
import type { ScreenProps } from '@/routes';
import { useFilterStore } from '@/stores/useFilterStore';
import { FilterForm } from '../components/FilterForm';

export function NewFilterScreen(): ReactNode {
    return <FilterForm />;
}

export function FilterScreen({ route }: ScreenProps<'Filter'>): ReactNode {
    const { t } = useTranslation();
    const filter = useFilterStore(({ items }) => items.find(({ id }) => id === route.params.id));
    if (filter) return <FilterForm key={filter.id} filter={filter} />;
    return (
        <DetailFrame title={t('filters.edit')}>
            <OnceLoaded store={useFilterStore}>
                <EmptyState icon="funnel-outline" title={t('filters.missing')} />
            </OnceLoaded>
        </DetailFrame>
    );
}
