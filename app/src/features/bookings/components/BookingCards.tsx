import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CopyButton } from '@/components/CopyButton';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { showMenu } from '@/components/dialogs';
import { AttachmentRow } from '@/features/messages/components/Attachments';
import { useOpenMessage } from '@/features/messages/hooks/useOpenMessage';
import { usePresent } from '@/hooks/usePresent';
import { useSettings } from '@/stores/useAccountStore';
import { addToCalendar, isTicket, setHidden } from '@/stores/useBookingStore';
import { isLeg, isOver, type Booking } from '@pfmail/common/bookings';
import type { Message } from '@pfmail/common/messages';
import { cardTitle, ICONS, statusOf } from '../wording';
import { Legs } from './Legs';
import { Venue } from './Venue';

type Group = [Booking, ...Booking[]];

/** The legs of one reference share a card. */
function groupsOf(bookings: Booking[]): Group[] {
    const groups = new Map<string, Group>();
    for (const booking of bookings) {
        const key = isLeg(booking) ? `${booking.kind} ${booking.reference}` : booking.id;
        groups.set(key, [booking, ...(groups.get(key) ?? [])]);
    }
    return [...groups.values()].map((group) => group.sort((one, other) => one.start.localeCompare(other.start)));
}

function BookingCard({ group, message }: { group: Group; message: Message }): ReactNode {
    const { t } = useTranslation();
    const { now } = usePresent();
    const { linkCalendar } = useSettings();
    const openMessage = useOpenMessage();
    const [first] = group;
    const standing = group.filter((booking) => !booking.outcome);
    const next = group.find((booking) => !isOver(booking, now)) ?? first;
    const outcome = group.find((booking) => booking.outcome)?.outcome;
    const earlierId = next.earlierMessageIds.at(-1);
    const title = cardTitle(first, group);
    const choose = (bookings: Booking[]) => ({ messageId: message.id, ids: bookings.map(({ id }) => id) });

    if (first.isHidden) {
        const show = (): void => setHidden({ ...choose(group), isHidden: false });
        return <Button variant="text" label={t('bookings.showHidden')} onPress={show} />;
    }
    const showOptions = (): void =>
        showMenu(title, [
            linkCalendar &&
                standing.length > 0 && {
                    icon: 'calendar-outline',
                    label: t('bookings.addToCalendar'),
                    onPress: () => addToCalendar(choose(standing)),
                },
            earlierId !== undefined && {
                icon: 'mail-outline',
                label: t('bookings.openEarlier'),
                onPress: () => openMessage(earlierId),
            },
            {
                icon: 'eye-off-outline',
                label: t('bookings.hide'),
                onPress: () => setHidden({ ...choose(group), isHidden: true }),
            },
        ]);
    return (
        <Card
            role="group"
            aria-label={t('bookings.named', { kind: t(`bookings.kinds.${first.kind}`), title })}
            edge={standing.length > 0 ? 'accent' : 'quiet'}
        >
            <View className="gap-3 p-3">
                <View className="flex-row items-center gap-2">
                    {!isLeg(first) && <Icon name={ICONS[first.kind]} tone="accent" />}
                    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
                        <Text size="large" weight="bold" className="min-w-[50%] flex-1">
                            {title}
                        </Text>
                        {!next.outcome && group.some(({ was }) => was) ? (
                            <Pill label={t('bookings.changed')} tone="warning" />
                        ) : (
                            <Pill {...statusOf(next, now)} />
                        )}
                    </View>
                    <IconButton
                        icon="ellipsis-horizontal"
                        size={20}
                        tone="quiet"
                        label={t('bookings.options')}
                        onPress={showOptions}
                        className="-m-2.5 -ml-1.5"
                    />
                </View>
                {outcome && <Button label={t('bookings.openNewer')} onPress={() => openMessage(outcome.messageId)} />}
                {isLeg(next) ? <Legs legs={group.filter(isLeg)} next={next} /> : <Venue booking={next} />}
                {first.reference && (
                    <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-divider pt-3">
                        <View className="shrink">
                            <Text size="small" tone="quiet">
                                {t('bookings.reference')}
                            </Text>
                            <Text size="title" weight="bold" selectable className="tracking-wider">
                                {first.reference}
                            </Text>
                        </View>
                        <CopyButton value={first.reference} accessibilityLabel={t('bookings.copyReference')} />
                    </View>
                )}
            </View>
            {message.attachments.filter(isTicket).map((ticket) => (
                <AttachmentRow key={ticket.id} attachment={ticket} />
            ))}
        </Card>
    );
}

export function BookingCards({ message }: { message: Message }): ReactNode {
    return groupsOf(message.bookings).map((group) => <BookingCard key={group[0].id} group={group} message={message} />);
}
