import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { clauses, joined } from '@/services/formatting';
import type { Leg } from '../journeys';
import { dayText, formerTimeText, whenText } from '../wording';
import { Aside, Details, Former, type Detail } from './Details';
import { FlightRoute } from './FlightRoute';
import { Timeline } from './Timeline';

function detailsOf({ from, coach, seats, names, was = {} }: Leg, isNext: boolean): Detail[] {
    return [
        { label: t('bookings.terminal'), value: from?.terminal, was: was.terminal },
        { label: t('bookings.gate'), value: from?.gate, was: was.gate },
        { label: t('bookings.platform'), value: from?.platform, was: was.platform },
        { label: t('bookings.coach'), value: coach, was: was.coach },
        { label: t('bookings.seats', { count: seats?.length ?? 0 }), value: seats?.join(', '), was: was.seats },
        { label: t('bookings.passengers', { count: names?.length ?? 0 }), value: isNext ? names?.join(', ') : '' },
    ].filter(({ value }) => value);
}

const phraseOf = ({ label, value = '' }: Detail): string => t('bookings.labelled', { label, value });

function sentenceOf(leg: Leg, details: Detail[]): string {
    const { kind, operator, number, from, to, startLocal, endLocal, was = {}, outcome } = leg;
    const former = (...values: (string | undefined)[]): string =>
        clauses(...values) && t('bookings.wasValue', { value: clauses(...values) });
    return clauses(
        outcome && t(`bookings.${outcome.status}`),
        t(`bookings.kinds.${kind}`),
        operator,
        number,
        former(was.number),
        t('bookings.leaves', { call: clauses(from?.name, whenText(startLocal)) }),
        former(was.from, formerTimeText(was.startLocal, startLocal)),
        (to ?? endLocal) && t('bookings.arrives', { call: clauses(to?.name, endLocal && whenText(endLocal)) }),
        former(was.to, formerTimeText(was.endLocal, endLocal)),
        ...details.flatMap((detail) => [phraseOf(detail), former(detail.was)]),
    );
}

/** A screen reader reads it as one sentence. */
export function LegView({ leg, isNext }: { leg: Leg; isNext: boolean }): ReactNode {
    const { kind, startLocal, operator, number, outcome, was } = leg;
    const details = detailsOf(leg, isNext);
    const isBrief = !isNext && !details.some((detail) => detail.was);
    return (
        <View accessible role="img" aria-label={sentenceOf(leg, details)} className="gap-1.5">
            <View className="flex-row flex-wrap gap-x-2">
                <Text size="small" weight="semibold" className="grow">
                    {dayText(startLocal)}
                </Text>
                {outcome && !isNext && (
                    <Text size="small" weight="semibold" tone={outcome.status === 'cancelled' ? 'error' : 'warning'}>
                        {t(`bookings.${outcome.status}`)}
                    </Text>
                )}
                <Aside text={joined(number, operator)} className="max-w-full" />
                <Former value={was?.number} />
            </View>
            {kind === 'flight' ? <FlightRoute {...{ leg, isNext }} /> : <Timeline {...{ leg, isNext }} />}
            {isBrief ? (
                details.length > 0 && (
                    <Text size="small" weight="medium">
                        {joined(...details.map(phraseOf))}
                    </Text>
                )
            ) : (
                <Details details={details} />
            )}
        </View>
    );
}
