import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { CopyableValue } from '@/components/CopyableValue';
import { Icon } from '@/components/Icon';
import { MenuButton } from '@/components/MenuButton';
import { Pill } from '@/components/Pill';
import { LinkRow } from '@/components/Rows';
import { Text } from '@/components/Text';
import type { MenuItem } from '@/components/dialogs';
import { AttachmentRow } from '@/features/messages/components/Attachments';
import { useOpenMessage } from '@/features/messages/hooks/useOpenMessage';
import { usePresent } from '@/hooks/usePresent';
import { useSettings } from '@/stores/useAccountStore';
import { addToCalendar, setHidden } from '@/stores/useBookingStore';
import { showToast } from '@/stores/useFeedbackStore';
import { isLeg, isOver, type Booking } from '@pfmail/common/bookings';
import type { Attachment } from '@pfmail/common/messages';
import { journeysOf, nextOf, type Several } from '../journeys';
import { ICONS, journeyTitle, statusOf } from '../wording';
import { Legs } from './Legs';
import { Venue } from './Venue';

function CalendarRow({ bookings }: { bookings: Booking[] }): ReactNode {
    const { t } = useTranslation();
    const isAdded = bookings.every(({ isInCalendar }) => isInCalendar);
    const add = (): void => {
        addToCalendar(bookings);
        showToast({ text: t('bookings.added') });
    };
    return (
        <LinkRow
            icon="calendar-outline"
            label={t(isAdded ? 'bookings.inCalendar' : 'bookings.addToCalendar')}
            endIcon={isAdded ? 'checkmark' : 'add'}
            onPress={add}
        />
    );
}

/** One trip, stay or table. */
export function BookingCard({ card, tickets }: { card: Several<Booking>; tickets: Attachment[] }): ReactNode {
    const { t } = useTranslation();
    const { now } = usePresent();
    const { linkCalendar } = useSettings();
    const openMessage = useOpenMessage();
    if (card.some(({ isHidden }) => isHidden))
        return <Button variant="text" label={t('bookings.showHidden')} onPress={() => setHidden(card, false)} />;

    const next = nextOf(card, now);
    const { kind, reference } = next;
    const standing = card.filter((booking) => !booking.outcome && !isOver(booking, now));
    const tone = standing.length > 0 ? 'accent' : 'quiet';
    const title = journeyTitle(journeysOf(card).find((journey) => journey.includes(next)) ?? card);
    const earlierId = card.flatMap(({ earlierMessageIds }) => earlierMessageIds).at(-1);
    const menu: (MenuItem | false)[] = [
        earlierId !== undefined && {
            icon: 'mail-outline',
            label: t('bookings.openEarlier'),
            onPress: () => openMessage(earlierId),
        },
        { icon: 'eye-off-outline', label: t('bookings.hide'), onPress: () => setHidden(card, true) },
    ];
    const rows = [
        ...tickets.map((ticket) => <AttachmentRow key={ticket.id} attachment={ticket} />),
        ...(linkCalendar && standing.length > 0 ? [<CalendarRow key="calendar" bookings={standing} />] : []),
    ];
    return (
        <Card role="group" aria-label={t('bookings.named', { kind: t(`bookings.kinds.${kind}`), title })} edge={tone}>
            <View className="gap-3 p-3">
                <View className="flex-row items-start gap-2">
                    <View className="flex-1 flex-row flex-wrap items-start gap-1.5">
                        <View className="min-w-[55%] flex-1 flex-row gap-2">
                            {!isLeg(next) && <Icon name={ICONS[kind]} tone={tone} />}
                            <Text size="large" weight="bold" className="min-w-0 flex-1">
                                {title}
                            </Text>
                        </View>
                        <View className="max-w-full flex-row flex-wrap gap-1.5">
                            <Pill {...statusOf(next, now)} />
                            {standing.some(({ was }) => was) && <Pill label={t('bookings.changed')} tone="warning" />}
                        </View>
                    </View>
                    <MenuButton title={title} items={menu} size={20} label={t('bookings.options')} className="-m-2.5" />
                </View>
                {isLeg(next) ? <Legs legs={card.filter(isLeg)} next={next} /> : <Venue booking={next} />}
                {reference && (
                    <>
                        <Divider />
                        <CopyableValue
                            label={t('bookings.reference')}
                            value={reference}
                            copyLabel={t('bookings.copyReference')}
                        />
                    </>
                )}
            </View>
            {rows.map((row) => (
                <Fragment key={row.key}>
                    <Divider className="mx-3" />
                    <View className="-mx-1">{row}</View>
                </Fragment>
            ))}
        </Card>
    );
}
