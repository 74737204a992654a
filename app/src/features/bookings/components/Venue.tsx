import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { copyText } from '@/components/CopyButton';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { HotelFacts, RestaurantFacts } from '@pfmail/common/booking-facts';
import type { Booking } from '@pfmail/common/bookings';
import { clockText, daysApart, dayText, formerTimeText } from '../wording';
import { Details, type Detail } from './Details';

function stayRows(stay: Booking & HotelFacts): [Detail[], Detail[]] {
    const { startLocal, endLocal, freeCancellationUntil: freeUntil, was = {} } = stay;
    const [from, until] = [clockText(startLocal), clockText(endLocal)];
    const nights = endLocal ? daysApart(startLocal, endLocal) : 0;
    return [
        [
            {
                label: t('bookings.checkIn'),
                value: dayText(startLocal),
                note: from && t('bookings.fromTime', { time: from }),
                was: formerTimeText(was.startLocal, startLocal),
            },
            {
                label: t('bookings.checkOut'),
                value: endLocal && dayText(endLocal),
                note: until && t('bookings.untilTime', { time: until }),
                was: endLocal && formerTimeText(was.endLocal, endLocal),
            },
            { label: t('bookings.nights'), value: nights },
        ],
        [
            { label: t('bookings.guests'), value: stay.guests ?? stay.names?.join(', '), was: was.guests },
            { label: t('bookings.room'), value: stay.room, was: was.room },
            {
                label: t('bookings.freeCancellation'),
                value: freeUntil && t('bookings.untilTime', { time: dayText(freeUntil) }),
            },
        ],
    ];
}

function tableRows({ startLocal, partySize, names, was = {} }: Booking & RestaurantFacts): [Detail[], Detail[]] {
    return [
        [
            { label: t('bookings.day'), value: dayText(startLocal), was: formerTimeText(was.startLocal, startLocal) },
            { label: t('bookings.time'), value: clockText(startLocal) },
            { label: t('bookings.partySize'), value: partySize, was: was.partySize },
        ],
        [{ label: t('bookings.name'), value: names?.join(', ') }],
    ];
}

/** A hotel or a restaurant. */
export function Venue({ booking }: { booking: Booking & (HotelFacts | RestaurantFacts) }): ReactNode {
    const { address } = booking;
    const [main, rest] = booking.kind === 'hotel' ? stayRows(booking) : tableRows(booking);
    return (
        <>
            {address && (
                <Pressable
                    role="button"
                    aria-label={t('bookings.copyAddress', { address })}
                    onPress={() => copyText(address)}
                    className="-my-3 min-h-11 flex-row items-center gap-2 py-2 active:opacity-60"
                >
                    <Text size="detail" tone="quiet" className="shrink">
                        {address}
                    </Text>
                    <Icon name="copy-outline" size={16} tone="accent" />
                </Pressable>
            )}
            <Details details={main} size="large" />
            <Details details={rest} />
        </>
    );
}
