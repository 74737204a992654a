import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { clauses } from '@/services/formatting';
import { foldsOf, journeysOf, type Leg } from '../journeys';
import { dayText, journeyTitle, layoverText } from '../wording';
import { Aside } from './Details';
import { LegView } from './LegView';

function LegList({ legs, next }: { legs: Leg[]; next?: Leg }): ReactNode {
    return legs.map((leg, index) => (
        <Fragment key={leg.id}>
            {index > 0 && (
                <View className="flex-row items-center">
                    <Divider className="flex-1" />
                    <Aside text={layoverText(legs[index - 1], leg)} className="min-w-0 shrink px-2 text-center" />
                    <Divider className="flex-1" />
                </View>
            )}
            <LegView leg={leg} isNext={leg === next} />
        </Fragment>
    ));
}

/** One row that opens in place. It names its journey, when it holds only one. */
function Fold({ legs, side }: { legs: Leg[]; side: 'before' | 'after' }): ReactNode {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const [journey, ...others] = journeysOf(legs);
    if (!journey) return null;
    const isNamed = side === 'after' && others.length === 0;
    const label = isNamed ? journeyTitle(journey) : t(`bookings.legs.${side}`, { count: legs.length });
    const day = dayText(journey[0].startLocal);
    return (
        <>
            {side === 'after' && <Divider />}
            <Pressable
                role="button"
                aria-label={clauses(label, day)}
                aria-expanded={isOpen}
                onPress={() => setIsOpen(!isOpen)}
                className="-my-3 min-h-11 flex-row items-center gap-1.5 py-2 active:opacity-60"
            >
                <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
                    <Text size="detail" weight="semibold" tone="accent" className="max-w-full">
                        {label}
                    </Text>
                    {!isOpen && <Aside text={day} />}
                </View>
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="accent" />
            </Pressable>
            {isOpen && <LegList legs={legs} />}
            {side === 'before' && <Divider />}
        </>
    );
}

export function Legs({ legs, next }: { legs: Leg[]; next: Leg }): ReactNode {
    const { before, shown, after } = foldsOf(legs, next);
    return (
        <>
            <Fold legs={before} side="before" />
            <LegList legs={shown} next={next} />
            <Fold legs={after} side="after" />
        </>
    );
}
