import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsCramped } from '../hooks/useIsCramped';
import type { Leg } from '../journeys';
import { clauses, clockText, daysApart, durationText, formerTimeText } from '../wording';
import { Aside, Clock, Former } from './Details';
import { Timeline } from './Timeline';

function Airport({ leg, side }: { leg: Leg; side: 'from' | 'to' }): ReactNode {
    const key = side === 'from' ? 'startLocal' : 'endLocal';
    const { code, name } = leg[side] ?? {};
    const className = side === 'to' ? 'text-right' : '';
    return (
        <View className="flex-1">
            <Text size={code ? 'large' : 'body'} weight="semibold" className={className}>
                {code ?? name}
            </Text>
            <Aside text={code && name} className={className} />
            <Former value={clauses(formerTimeText(leg.was?.[key], leg[key]), leg.was?.[side])} className={className} />
        </View>
    );
}

/** Left to right, as on a boarding pass; or top to bottom, where the two times do not fit on one line. */
export function FlightRoute({ leg, isNext }: { leg: Leg; isNext: boolean }): ReactNode {
    const [isCramped, onLayout] = useIsCramped();
    if (isCramped) return <Timeline {...{ leg, isNext }} />;
    const { startLocal, endLocal } = leg;
    const clock = { booking: leg, size: isNext ? 'display' : 'title' } as const;
    return (
        <View>
            <View className="flex-row flex-wrap items-start gap-x-1.5">
                <Clock {...clock} text={clockText(startLocal)} />
                <View className="grow flex-row items-center gap-1 self-center">
                    <Divider className="flex-1" />
                    <Icon name="airplane" size={18} tone={leg.outcome ? 'quiet' : 'accent'} />
                    <Divider className="flex-1" />
                </View>
                <View onLayout={onLayout} className="ml-auto">
                    <Clock
                        {...clock}
                        text={clockText(endLocal)}
                        days={endLocal ? daysApart(startLocal, endLocal) : 0}
                    />
                </View>
            </View>
            <View className="flex-row gap-2">
                <Airport leg={leg} side="from" />
                <Aside text={durationText(leg)} />
                <Airport leg={leg} side="to" />
            </View>
        </View>
    );
}
