import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailFrame } from '@/components/Frames';
import { LeavingList, type Entry } from '@/components/LeavingList';
import { OnceLoaded } from '@/components/OnceLoaded';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { ReminderRow } from '@/features/reminders/components/ReminderRow';
import { useReminders } from '@/features/reminders/hooks/useReminders';
import { usePresent } from '@/hooks/usePresent';
import type { ScreenProps } from '@/routes';
import { useActionItemStore } from '@/stores/useActionItemStore';
import { SHELVES, shelfOf } from '@pfmail/common/needs-you';
import { cardEntry } from '../components/ItemCard';
import { useActionItems } from '../hooks/useActionItems';

export function AllCardsScreen({ navigation }: ScreenProps<'AllCards'>): ReactNode {
    const { t } = useTranslation();
    const present = usePresent();
    const listed = useActionItems(present).map((item) => ({ item, shelf: shelfOf(item, present) }));
    const withoutCards = useReminders(present.timeZone).filter(
        ({ id }) => !listed.some(({ item, shelf }) => shelf && item.id === id),
    );

    const entries = SHELVES.flatMap((shelf): Entry[] => {
        const cards = listed.filter((each) => each.shelf === shelf).map(({ item }) => cardEntry(item, present, shelf));
        const reminders =
            shelf === 'reminded'
                ? withoutCards.map((reminder) => ({ key: reminder.id, content: <ReminderRow reminder={reminder} /> }))
                : [];
        const heading = (
            <Text role="heading" aria-level={2} size="large" weight="bold" className="pb-2 pt-3">
                {t(`needsYou.shelves.${shelf}`)}
            </Text>
        );
        return cards.length + reminders.length > 0 ? [{ key: shelf, content: heading }, ...cards, ...reminders] : [];
    });
    return (
        <DetailFrame title={t('needsYou.allTitle')}>
            {entries.length === 0 ? (
                <OnceLoaded store={useActionItemStore}>
                    <EmptyState
                        icon="checkmark-done-outline"
                        title={t('needsYou.empty')}
                        detail={t('needsYou.emptyDetail')}
                        action={{ label: t('needsYou.backToInbox'), onPress: navigation.goBack }}
                    />
                </OnceLoaded>
            ) : (
                <View className="-mt-3">
                    <LeavingList entries={entries} />
                </View>
            )}
        </DetailFrame>
    );
}
