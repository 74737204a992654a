import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsCramped } from '../hooks/useIsCramped';
import type { Leg } from '../journeys';
import { clockText, daysApart, durationText, formerTimeText } from '../wording';
import { Aside, Clock, Former } from './Details';
import { Timeline } from './Timeline';

function Airport({ leg, side }: { leg: Leg; side: 'from' | 'to' }): ReactNode {
    const { code, name } = leg[side] ?? {};
    const className = side === 'to' ? 'text-right' : '';
    return (
        <View className="flex-1">
            <Text size={code ? 'large' : 'body'} weight="semibold" className={className}>
                {code ?? name}
            </Text>
            <Aside text={code && name} className={className} />
            <Former value={leg.was?.[side]} className={className} />
        </View>
    );
}

/** Left to right, as on a boarding pass; or top to bottom, where little is known or two times do not fit on a line. */
export function FlightRoute({ leg, isNext }: { leg: Leg; isNext: boolean }): ReactNode {
    const [isCramped, onLayout] = useIsCramped();
    if (isCramped || !clockText(leg.startLocal) || !leg.to) return <Timeline {...{ leg, isNext }} />;
    const { startLocal, endLocal, was } = leg;
    const clock = { booking: leg, size: isNext ? 'display' : 'title' } as const;
    return (
        <View>
            <View className="flex-row flex-wrap items-start gap-x-1.5">
                <Clock {...clock} text={clockText(startLocal)} />
                <View className="grow items-center">
                    <View className={`flex-row items-center gap-1 self-stretch ${isNext ? 'pt-0.5' : ''}`}>
                        <Divider className="flex-1" />
                        <Icon name="airplane" size={16} tone={leg.outcome ? 'quiet' : 'accent'} />
                        <Divider className="flex-1" />
                    </View>
                    <Aside text={durationText(leg)} />
                </View>
                <View onLayout={onLayout} className="ml-auto">
                    <Clock
                        {...clock}
                        text={clockText(endLocal)}
                        days={endLocal ? daysApart(startLocal, endLocal) : 0}
                    />
                </View>
            </View>
            <View className="flex-row gap-3">
                <Former value={formerTimeText(was?.startLocal, startLocal)} className="flex-1" />
                <Former value={formerTimeText(was?.endLocal, endLocal)} className="flex-1 text-right" />
            </View>
            <View className="flex-row gap-3">
                <Airport leg={leg} side="from" />
                <Airport leg={leg} side="to" />
            </View>
        </View>
    );
}
