import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useOpenMessage } from '@/features/messages/hooks/useOpenMessage';
import { usePresent } from '@/hooks/usePresent';
import { useActionItemStore } from '@/stores/useActionItemStore';
import { isDiscarded } from '@pfmail/common/message-lists';
import type { Message } from '@pfmail/common/messages';
import { asOf } from '@pfmail/common/needs-you';
import { ItemCard } from './ItemCard';

/** A message's cards as they stand now, which may be newer than the message. */
export function MessageCards({ message }: { message: Message }): ReactNode {
    const { t } = useTranslation();
    const present = usePresent();
    const openMessage = useOpenMessage();
    const cached = useActionItemStore((store) => store.items);
    if (isDiscarded(message)) return null;

    const current = cached.filter(({ messageIds }) => messageIds.includes(message.id));
    const items = (message.actionItems.length > 0 ? message.actionItems : current).map((item) =>
        asOf(current.find(({ id }) => id === item.id) ?? item, present),
    );
    const newestId = items.find(({ messageId }) => messageId !== message.id)?.messageId;
    return (
        <>
            {newestId && (
                <Banner
                    tone="quiet"
                    icon="time"
                    text={t('needsYou.outOfDate')}
                    action={{ label: t('needsYou.seeNewest'), onPress: () => openMessage(newestId) }}
                />
            )}
            {items.map((item) => (
                <ItemCard key={item.id} {...{ item, present }} />
            ))}
        </>
    );
}
