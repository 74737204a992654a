/** The top of the Inbox. */
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { LeavingList, type Entry } from '@/components/LeavingList';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { FiredReminder } from '@/features/reminders/components/FiredReminder';
import { useReminders } from '@/features/reminders/hooks/useReminders';
import { usePresent } from '@/hooks/usePresent';
import type { ActionItemKind } from '@pfmail/common/action-items';
import { KINDS_IN_ORDER, shelfOf } from '@pfmail/common/needs-you';
import { hasFired } from '@pfmail/common/reminders';
import { useActionItems } from '../hooks/useActionItems';
import { cardEntry } from './ItemCard';

/** Past this many of a kind the rest fold away, so that no kind buries another. */
const SHOWN_OF_A_KIND = 3;

function Heading({ count }: { count: number }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <View className="-mt-2 flex-row items-center gap-2">
            <Text
                role="heading"
                aria-level={2}
                className="shrink"
                {...(count > 0 ? { size: 'large', weight: 'bold' } : { weight: 'medium', tone: 'quiet' })}
            >
                {t(count > 0 ? 'needsYou.title' : 'needsYou.nothingNow')}
            </Text>
            {count > 0 && <Pill label={String(count)} />}
            <Button
                variant="text"
                className="-mr-2 ml-auto"
                label={t('needsYou.showAll')}
                onPress={() => navigation.navigate('AllCards')}
            />
        </View>
    );
}

function FoldRow({ label, isOpen, onPress }: { label: string; isOpen: boolean; onPress: () => void }): ReactNode {
    return (
        <Pressable
            role="button"
            aria-expanded={isOpen}
            onPress={onPress}
            className="mb-2 min-h-11 flex-row items-center justify-between rounded-xl bg-surface px-4 active:opacity-60"
        >
            <Text size="detail" weight="semibold" tone="accent" className="shrink">
                {label}
            </Text>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="accent" />
        </Pressable>
    );
}

export const NeedsYou = memo(function NeedsYou(): ReactNode {
    const { t } = useTranslation();
    const present = usePresent();
    const items = useActionItems(present);
    const reminders = useReminders(present.timeZone);
    const [unfolded, setUnfolded] = useState<Partial<Record<ActionItemKind, boolean>>>({});
    const pressing = items.filter((item) => shelfOf(item, present) === 'now');

    function entriesOf(kind: ActionItemKind): Entry[] {
        const cards = pressing.filter((item) => item.kind === kind).map((item) => cardEntry(item, present));
        const count = cards.length - SHOWN_OF_A_KIND;
        if (count <= 0) return cards;
        const isOpen = unfolded[kind] ?? false;
        const label = isOpen ? t(`needsYou.fewer.${kind}`) : t(`needsYou.more.${kind}`, { count });
        const content = (
            <FoldRow {...{ label, isOpen }} onPress={() => setUnfolded({ ...unfolded, [kind]: !isOpen })} />
        );
        return [...(isOpen ? cards : cards.slice(0, SHOWN_OF_A_KIND)), { key: kind, content }];
    }

    const hasAnything = reminders.length > 0 || items.some((item) => shelfOf(item, present));
    const fired = reminders.filter((reminder) => hasFired(reminder, present.now));
    const heading = hasAnything ? [{ key: 'heading', content: <Heading count={pressing.length} /> }] : [];
    return (
        <>
            <LeavingList
                entries={fired.map((reminder) => ({
                    key: reminder.id,
                    content: <FiredReminder reminder={reminder} today={present.today} />,
                }))}
            />
            <View
                role={hasAnything ? 'region' : undefined}
                aria-label={hasAnything ? t('needsYou.title') : undefined}
                className={pressing.length > 0 ? 'pb-2' : ''}
            >
                <LeavingList entries={[...heading, ...KINDS_IN_ORDER.flatMap(entriesOf)]} />
            </View>
        </>
    );
});
