import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailFrame } from '@/components/Frames';
import { LinkRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { EmptyState } from '@/components/States';
import { useOpenMessage } from '@/features/messages/hooks/useOpenMessage';
import { usePresent } from '@/hooks/usePresent';
import { useBookingStore } from '@/stores/useBookingStore';
import { isOver } from '@pfmail/common/bookings';
import { cardTitle, ICONS, joined, statusOf, whenText } from '../wording';

export function BookingsScreen(): ReactNode {
    const { t } = useTranslation();
    const { now } = usePresent();
    const openMessage = useOpenMessage();
    const upcoming = useBookingStore((store) => store.upcoming).filter((booking) => !isOver(booking, now));
    return (
        <DetailFrame title={t('bookings.title')}>
            {upcoming.length === 0 ? (
                <EmptyState icon="ticket-outline" title={t('bookings.none')} detail={t('bookings.noneDetail')} />
            ) : (
                <Section footer={t('bookings.keptOffline')}>
                    {upcoming.map((booking) => (
                        <LinkRow
                            key={booking.id}
                            icon={ICONS[booking.kind]}
                            label={cardTitle(booking, [booking])}
                            detail={joined([whenText(booking.startLocal), booking.reference], ' · ')}
                            value={statusOf(booking, now).label}
                            endIcon={null}
                            onPress={() => openMessage(booking.messageId)}
                        />
                    ))}
                </Section>
            )}
        </DetailFrame>
    );
}
