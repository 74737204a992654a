/** A hotel or a restaurant. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewProps } from 'react-native';
import { Divider } from '@/components/Card';
import { copyText } from '@/components/CopyButton';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { HotelFacts, RestaurantFacts } from '@pfmail/common/booking-facts';
import type { Booking } from '@pfmail/common/bookings';
import { useIsCramped } from '../hooks/useIsCramped';
import { clockText, daysApart, dayText, formerTimeText } from '../wording';
import { Aside, Clock, Details, Former, Headline } from './Details';

interface StayEndProps extends Pick<ViewProps, 'className' | 'onLayout'> {
    stay: Booking;
    side: 'startLocal' | 'endLocal';
}

function StayEnd({ stay, side, ...view }: StayEndProps): ReactNode {
    const { t } = useTranslation();
    const [moment, isStart] = [stay[side], side === 'startLocal'];
    if (!moment) return null;
    const time = clockText(moment);
    return (
        <View accessible {...view}>
            <Aside text={t(isStart ? 'bookings.checkIn' : 'bookings.checkOut')} />
            <Headline booking={stay} size="large" text={dayText(moment)} />
            <Aside text={time && t(isStart ? 'bookings.fromTime' : 'bookings.untilTime', { time })} />
            <Former value={formerTimeText(stay.was?.[side], moment)} />
        </View>
    );
}

function Stay({ stay }: { stay: Booking & HotelFacts }): ReactNode {
    const { t } = useTranslation();
    const { startLocal, endLocal, guests, names, room, freeCancellationUntil, was = {} } = stay;
    const [isCramped, onLayout] = useIsCramped();
    const nights = endLocal ? daysApart(startLocal, endLocal) : 0;
    const freeUntil = freeCancellationUntil && t('bookings.untilTime', { time: dayText(freeCancellationUntil) });
    return (
        <>
            <View className={`flex-row flex-wrap items-start ${isCramped ? 'gap-x-5 gap-y-2' : 'justify-between'}`}>
                <StayEnd stay={stay} side="startLocal" />
                {nights > 0 && !isCramped && (
                    <View className="grow flex-row items-center gap-1 px-1 pt-5">
                        <Divider className="flex-1" />
                        <Aside text={t('bookings.nights', { count: nights })} />
                        <Divider className="flex-1" />
                    </View>
                )}
                <StayEnd stay={stay} side="endLocal" className={isCramped ? '' : 'items-end'} onLayout={onLayout} />
            </View>
            <Details
                details={[
                    {
                        label: t('bookings.length'),
                        value: isCramped && nights > 0 ? t('bookings.nights', { count: nights }) : '',
                    },
                    { label: t('bookings.guests'), value: guests, was: was.guests },
                    { label: t('bookings.room'), value: room, was: was.room },
                    { label: t('bookings.name'), value: names?.join(', ') },
                    { label: t('bookings.freeCancellation'), value: freeUntil },
                ]}
            />
        </>
    );
}

function Table({ table }: { table: Booking & RestaurantFacts }): ReactNode {
    const { t } = useTranslation();
    const { startLocal, partySize, names, was = {} } = table;
    const [day, time] = [dayText(startLocal), clockText(startLocal)];
    return (
        <View className="flex-row flex-wrap items-start gap-x-8 gap-y-2">
            <View accessible>
                <Aside text={time ? day : t('bookings.day')} />
                {time ? (
                    <Clock booking={table} size="display" text={time} />
                ) : (
                    <Headline booking={table} size="title" text={day} />
                )}
                <Former value={formerTimeText(was.startLocal, startLocal)} />
            </View>
            {partySize !== undefined && (
                <View accessible>
                    <Aside text={t('bookings.partySize')} />
                    <Text size={time ? 'display' : 'title'} weight="bold" tone={table.outcome ? 'quiet' : 'ink'}>
                        {partySize}
                    </Text>
                    <Former value={was.partySize} />
                </View>
            )}
            {names && (
                <View className="max-w-full">
                    <Details details={[{ label: t('bookings.name'), value: names.join(', ') }]} />
                </View>
            )}
        </View>
    );
}

export function Venue({ booking }: { booking: Booking & (HotelFacts | RestaurantFacts) }): ReactNode {
    const { t } = useTranslation();
    const { address } = booking;
    return (
        <>
            {address && (
                <Pressable
                    role="button"
                    aria-label={t('bookings.copyAddress', { address })}
                    onPress={() => copyText(address)}
                    className="-my-3 min-h-11 flex-row items-center gap-2 py-2 active:opacity-60"
                >
                    <Text size="detail" tone="quiet" className="min-w-0 shrink">
                        {address}
                    </Text>
                    <Icon name="copy-outline" size={16} tone="accent" />
                </Pressable>
            )}
            {booking.kind === 'hotel' ? <Stay stay={booking} /> : <Table table={booking} />}
        </>
    );
}
