import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import {
    clockText,
    daysApart,
    dayText,
    durationText,
    formerTimeText,
    ICONS,
    joined,
    layoverText,
    whenText,
    type Leg,
} from '../wording';
import { Details, Former, type Detail } from './Details';

const LEGS_UNFOLDED = 2;

function detailsOf({ from, coach, seats, names, was = {} }: Leg, isNext: boolean): Detail[] {
    return [
        { label: t('bookings.terminal'), value: from?.terminal, was: was.terminal },
        { label: t('bookings.gate'), value: from?.gate, was: was.gate },
        { label: t('bookings.platform'), value: from?.platform, was: was.platform },
        { label: t('bookings.coach'), value: coach, was: was.coach },
        { label: t('bookings.seats', { count: seats?.length ?? 0 }), value: seats?.join(', '), was: was.seats },
        { label: t('bookings.passengers', { count: names?.length ?? 0 }), value: isNext ? names?.join(', ') : '' },
    ];
}

function sentenceOf(leg: Leg, details: Detail[]): string {
    const { kind, operator, number, from, to, startLocal, endLocal, was, outcome } = leg;
    const former = (value?: string): string | undefined => value && t('bookings.wasValue', { value });
    const parts = [
        outcome && t(`bookings.${outcome.status}`),
        joined([t(`bookings.kinds.${kind}`), operator, number], ' '),
        t('bookings.leaves', { place: from?.name ?? '', when: whenText(startLocal) }),
        former(formerTimeText(was?.startLocal, startLocal)),
        (to || endLocal) && t('bookings.arrives', { place: to?.name ?? '', when: endLocal ? whenText(endLocal) : '' }),
        ...details.map(({ label, value, was }) => Boolean(value) && joined([`${label} ${value}`, former(was)], ', ')),
    ];
    return joined(parts, ', ');
}

function LegEnd({ leg, side, isNext }: { leg: Leg; side: 'from' | 'to'; isNext: boolean }): ReactNode {
    const key = side === 'from' ? 'startLocal' : 'endLocal';
    const [stop, time] = [leg[side], leg[key]];
    const days = time ? daysApart(leg.startLocal, time) : 0;
    const align = side === 'to' ? 'text-right' : '';
    return (
        <View className={`flex-1 ${side === 'to' ? 'items-end' : ''}`}>
            <View className="max-w-full flex-row">
                {clockText(time) && (
                    <Text
                        size={isNext ? 'display' : 'title'}
                        weight="bold"
                        className={`shrink ${align} ${leg.outcome ? 'line-through' : ''}`}
                    >
                        {clockText(time)}
                    </Text>
                )}
                {days !== 0 && (
                    <Text size="caption" weight="bold" tone="warning">
                        {days > 0 ? `+${days}` : days}
                    </Text>
                )}
            </View>
            <Former value={time && formerTimeText(leg.was?.[key], time)} className={align} />
            {stop && (
                <Text weight="semibold" className={align}>
                    {stop.code ?? stop.name}
                </Text>
            )}
            {stop?.code && (
                <Text size="small" tone="quiet" className={align}>
                    {stop.name}
                </Text>
            )}
            <Former value={leg.was?.[side]} className={align} />
        </View>
    );
}

function LegView({ leg, isNext }: { leg: Leg; isNext: boolean }): ReactNode {
    const details = detailsOf(leg, isNext);
    return (
        <View accessible role="img" aria-label={sentenceOf(leg, details)} className="gap-1.5">
            <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text size="small" weight="semibold">
                    {joined([dayText(leg.startLocal), leg.outcome && t(`bookings.${leg.outcome.status}`)], ' · ')}
                </Text>
                <Text size="small" tone="quiet" className="shrink">
                    {joined([leg.operator, leg.number], ' · ')} <Former value={leg.was?.number} />
                </Text>
            </View>
            <View className="flex-row gap-2">
                <LegEnd leg={leg} side="from" isNext={isNext} />
                <View className="items-center pt-1.5">
                    <Icon name={ICONS[leg.kind]} tone="accent" />
                    <Text size="small" tone="quiet">
                        {durationText(leg)}
                    </Text>
                </View>
                <LegEnd leg={leg} side="to" isNext={isNext} />
            </View>
            <Details details={details} />
        </View>
    );
}

/** The next leg and the one after it. The past and the rest are folded away. */
export function Legs({ legs, next }: { legs: Leg[]; next: Leg }): ReactNode {
    const [isUnfolded, setIsUnfolded] = useState(false);
    const first = legs.indexOf(next);
    const shown = isUnfolded ? legs : legs.slice(first, first + LEGS_UNFOLDED);
    return (
        <>
            {shown.map((leg, index) => {
                const layover = layoverText(shown[index - 1], leg);
                return (
                    <View key={leg.id} className="gap-3">
                        {index > 0 && (
                            <View className="flex-row items-center">
                                <Divider className="flex-1" />
                                {layover && (
                                    <Text size="small" tone="quiet" className="shrink px-2 text-center">
                                        {layover}
                                    </Text>
                                )}
                                <Divider className="flex-1" />
                            </View>
                        )}
                        <LegView leg={leg} isNext={leg === next} />
                    </View>
                );
            })}
            {shown.length < legs.length && (
                <Button
                    variant="text"
                    icon="chevron-down"
                    className="-my-3"
                    label={t('bookings.moreLegs', { count: legs.length - shown.length })}
                    onPress={() => setIsUnfolded(true)}
                />
            )}
        </>
    );
}
