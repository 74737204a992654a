import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { clauses, joined } from '@/services/formatting';
import type { Leg } from '../journeys';
import { clockText, daysApart, durationText, formerTimeText, ICONS } from '../wording';
import { Aside, Clock, Former } from './Details';

function Call({ leg, side, isNext }: { leg: Leg; side: 'from' | 'to'; isNext: boolean }): ReactNode {
    const key = side === 'from' ? 'startLocal' : 'endLocal';
    const [stop, time] = [leg[side], leg[key]];
    const [fill, ring] = leg.outcome ? ['bg-outline', 'border-outline'] : ['bg-accent', 'border-accent'];
    const isFirst = side === 'from';
    const duration = isFirst && durationText(leg);
    if (!stop && !clockText(time)) return null;
    return (
        <View className="flex-row gap-2.5">
            <View className="items-center">
                <View className={`h-2 w-0.5 ${isFirst ? '' : fill}`} />
                <View className={`h-2.5 w-2.5 rounded-full border-2 ${ring} ${isFirst ? '' : fill}`} />
                {isFirst && (leg.to ?? clockText(leg.endLocal)) && <View className={`w-0.5 flex-1 ${fill}`} />}
            </View>
            <View className={`flex-1 ${isFirst ? 'pb-1.5' : ''}`}>
                <View className="flex-row flex-wrap items-baseline gap-x-2.5">
                    {clockText(leg.startLocal) && (
                        <View className="min-w-[62px]">
                            <Clock
                                booking={leg}
                                size="title"
                                text={clockText(time)}
                                days={time ? daysApart(leg.startLocal, time) : 0}
                            />
                        </View>
                    )}
                    <Text size={isNext ? 'large' : 'body'} weight="semibold" className="min-w-[60%] flex-1">
                        {joined(stop?.code, stop?.name)}
                    </Text>
                </View>
                <Former value={clauses(formerTimeText(leg.was?.[key], time), leg.was?.[side])} />
                {duration && (
                    <View className="flex-row items-center gap-1.5 pt-0.5">
                        <Icon name={ICONS[leg.kind]} size={16} tone={leg.outcome ? 'quiet' : 'accent'} />
                        <Aside text={duration} />
                    </View>
                )}
            </View>
        </View>
    );
}

/** Top to bottom, as in a timetable, which leaves a station's long name the whole line. */
export function Timeline(props: { leg: Leg; isNext: boolean }): ReactNode {
    return (
        <View>
            <Call {...props} side="from" />
            <Call {...props} side="to" />
        </View>
    );
}
