import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DetailFrame } from '@/components/Frames';
import { MenuButton } from '@/components/MenuButton';
import { OnceLoaded } from '@/components/OnceLoaded';
import { LinkRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { EmptyState } from '@/components/States';
import { confirm, type MenuItem } from '@/components/dialogs';
import type { ScreenProps } from '@/routes';
import { swapFilters, useFilterStore, type SavedFilter } from '@/stores/useFilterStore';
import { useFolderStore } from '@/stores/useFolderStore';
import { useLabelStore } from '@/stores/useLabelStore';
import { describeActions, describeConditions } from '../wording';

export function FiltersScreen({ navigation }: ScreenProps<'Filters'>): ReactNode {
    const { t } = useTranslation();
    const { items: filters, remove } = useFilterStore();
    const known = [...useLabelStore((store) => store.items), ...useFolderStore((store) => store.items)];
    const add = (): void => navigation.navigate('NewFilter');

    const confirmDeletion = async (filter: SavedFilter): Promise<void> => {
        const question = { title: t('filters.deleteTitle'), detail: t('filters.deleteDetail'), isDestructive: true };
        if (await confirm({ ...question, confirmLabel: t('common.delete') })) remove(filter);
    };
    const menuOf = (filter: SavedFilter, index: number): (MenuItem | false)[] => [
        index > 0 && { icon: 'arrow-up', label: t('filters.moveUp'), onPress: () => swapFilters(index, index - 1) },
        index < filters.length - 1 && {
            icon: 'arrow-down',
            label: t('filters.moveDown'),
            onPress: () => swapFilters(index, index + 1),
        },
        {
            icon: 'trash-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => confirmDeletion(filter),
        },
    ];

    return (
        <DetailFrame
            title={t('filters.title')}
            footer={<Button variant="filled" icon="add" label={t('filters.new')} onPress={add} />}
        >
            {filters.length === 0 ? (
                <OnceLoaded store={useFilterStore}>
                    <EmptyState icon="funnel-outline" title={t('filters.none')} detail={t('filters.noneDetail')} />
                </OnceLoaded>
            ) : (
                <Section footer={t('filters.footer')}>
                    {filters.map((filter, index) => (
                        <LinkRow
                            key={filter.id}
                            label={describeConditions(filter)}
                            detail={describeActions(filter, known)}
                            onPress={() => navigation.navigate('Filter', { id: filter.id })}
                            accessory={
                                <MenuButton
                                    title={describeConditions(filter)}
                                    items={menuOf(filter, index)}
                                    label={t('filters.options', { position: index + 1 })}
                                />
                            }
                        />
                    ))}
                </Section>
            )}
        </DetailFrame>
    );
}
