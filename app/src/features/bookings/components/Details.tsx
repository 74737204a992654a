/** The small parts that every kind of booking is drawn with. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import type { Booking } from '@pfmail/common/bookings';

export interface Detail {
    label: string;
    value: string | number | undefined;
    was?: string;
}

/** `07:25 PM` as its digits and the words on either side. */
const AROUND_DIGITS = /^(\D*)(\d.*\d)(\D*)$/;

interface HeadlineProps {
    booking: Booking;
    size: 'display' | 'title' | 'large';
    text: string | undefined;
}

/** A main value. It fades once a newer message has replaced it, and is struck out once it is cancelled. */
export function Headline({ booking: { outcome }, size, text }: HeadlineProps): ReactNode {
    if (!text) return null;
    const className = `max-w-full ${outcome?.status === 'cancelled' ? 'line-through' : ''}`;
    return (
        <Text size={size} weight="bold" tone={outcome ? 'quiet' : 'ink'} className={className}>
            {text}
        </Text>
    );
}

/** A time, with its AM or PM set small so that two fit on a line. */
export function Clock({ text = '', days = 0, ...headline }: HeadlineProps & { days?: number }): ReactNode {
    const [, before, digits, after] = AROUND_DIGITS.exec(text) ?? [];
    const small = (words = ''): ReactNode =>
        words !== '' && (
            <Text size="small" weight="semibold" tone="quiet">
                {words}
            </Text>
        );
    if (!digits) return null;
    return (
        <View className="flex-row">
            <View className="flex-row items-baseline">
                {small(before)}
                <Headline {...headline} text={digits} />
                {small(after)}
            </View>
            {days !== 0 && (
                <Text size="caption" weight="bold" tone="warning" className="pl-0.5">
                    {days > 0 ? `+${days}` : `−${-days}`}
                </Text>
            )}
        </View>
    );
}

export function Former({ value, className }: { value: string | undefined; className?: string }): ReactNode {
    const { t } = useTranslation();
    if (!value) return null;
    return (
        <Text size="small" tone="warning" className={className}>
            {t('bookings.was')}{' '}
            <Text size="small" tone="warning" className="line-through">
                {value}
            </Text>
        </Text>
    );
}

export function Aside({ text, className }: { text: string | undefined; className?: string }): ReactNode {
    if (!text) return null;
    return (
        <Text size="small" tone="quiet" className={className}>
            {text}
        </Text>
    );
}

/** Labelled values in a row that wraps. One that is not known leaves no gap. */
export function Details({ details }: { details: Detail[] }): ReactNode {
    const known = details.filter(({ value }) => value);
    if (known.length === 0) return null;
    return (
        <View className="flex-row flex-wrap gap-x-5 gap-y-2">
            {known.map(({ label, value, was }) => (
                <View key={label} className="min-w-12 max-w-full">
                    <Aside text={label} />
                    <Text weight="semibold">{value}</Text>
                    <Former value={was} />
                </View>
            ))}
        </View>
    );
}
