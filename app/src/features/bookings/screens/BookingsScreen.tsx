import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailFrame } from '@/components/Frames';
import { OnceLoaded } from '@/components/OnceLoaded';
import { LinkRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { EmptyState } from '@/components/States';
import { useOpenMessage } from '@/features/messages/hooks/useOpenMessage';
import { usePresent } from '@/hooks/usePresent';
import { formatDay, joined } from '@/services/formatting';
import { useBookingStore } from '@/stores/useBookingStore';
import { isLeg, isOver, type Booking } from '@pfmail/common/bookings';
import { journeysOf, type Several } from '../journeys';
import { clockText, daysApart, howSoonText, ICONS, journeyTitle } from '../wording';

function JourneyRow({ journey }: { journey: Several<Booking> }): ReactNode {
    const { t } = useTranslation();
    const openMessage = useOpenMessage();
    const [first, ...connections] = journey;
    const { kind, startLocal, endLocal, reference, messageId } = first;
    const nights = kind === 'hotel' && endLocal ? daysApart(startLocal, endLocal) : 0;
    const detail = joined(
        journey.some(({ was }) => was) && t('bookings.changed'),
        nights > 0 ? t('bookings.nights', { count: nights }) : clockText(startLocal),
        connections.length > 0
            ? t('bookings.connections', { count: connections.length })
            : isLeg(first) && first.number,
        reference,
    );
    return (
        <LinkRow
            icon={ICONS[kind]}
            label={journeyTitle(journey)}
            detail={detail}
            onPress={() => openMessage(messageId)}
        />
    );
}

export function BookingsScreen(): ReactNode {
    const { t } = useTranslation();
    const { now, today } = usePresent();
    const upcoming = useBookingStore((store) => store.upcoming);
    const journeys = journeysOf(upcoming.filter((booking) => !isOver(booking, now)));
    // A stay that has begun is listed under today.
    const dayOf = ([{ startLocal }]: Several<Booking>): string =>
        startLocal < today ? today : startLocal.slice(0, 10);
    const days = [...new Set(journeys.map(dayOf))].sort();
    return (
        <DetailFrame title={t('bookings.title')}>
            {days.length === 0 && (
                <OnceLoaded store={useBookingStore}>
                    <EmptyState icon="ticket-outline" title={t('bookings.none')} detail={t('bookings.noneDetail')} />
                </OnceLoaded>
            )}
            {days.map((day) => (
                <Section
                    key={day}
                    title={joined(formatDay(day), howSoonText(day, now))}
                    footer={day === days.at(-1) ? t('bookings.keptOffline') : undefined}
                >
                    {journeys
                        .filter((journey) => dayOf(journey) === day)
                        .map((journey) => (
                            <JourneyRow key={journey[0].id} journey={journey} />
                        ))}
                </Section>
            ))}
        </DetailFrame>
    );
}
