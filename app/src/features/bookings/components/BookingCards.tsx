import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useOpenMessage } from '@/features/messages/hooks/useOpenMessage';
import { isTicket } from '@/stores/bookingFiles';
import { isDiscarded } from '@pfmail/common/message-lists';
import type { Message } from '@pfmail/common/messages';
import { cardsOf } from '../journeys';
import { BookingCard } from './BookingCard';

/** More than this would push the body far down. All attachments are listed under it. */
const MAX_TICKETS = 3;

export function BookingCards({ message }: { message: Message }): ReactNode {
    const { t } = useTranslation();
    const openMessage = useOpenMessage();
    if (isDiscarded(message)) return null;
    const cards = cardsOf(message.bookings);
    const outcomes = message.bookings.flatMap(({ outcome, isHidden }) => (isHidden ? [] : (outcome ?? [])));
    const outcome = outcomes.find(({ messageId }) => messageId !== message.id);
    const tickets = message.attachments.filter(isTicket).slice(0, MAX_TICKETS);
    return (
        <>
            {outcome && (
                <Banner
                    tone={outcome.status === 'cancelled' ? 'error' : 'warning'}
                    icon="time"
                    text={t('needsYou.outOfDate')}
                    action={{ label: t('needsYou.seeNewest'), onPress: () => openMessage(outcome.messageId) }}
                />
            )}
            {cards.map((card, index) => (
                <BookingCard key={card[0].id} card={card} tickets={index === 0 ? tickets : []} />
            ))}
        </>
    );
}
