import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

/** A count or a status. For something to tap, use Chip. */
export function Pill({ label, tone = 'accent' }: { label: string; tone?: Tint }): ReactNode {
    return (
        <View className={`rounded-full px-2.5 py-1 ${TINTS[tone]}`}>
            <Text size="caption" weight="semibold" tone={tone}>
                {label}
            </Text>
        </View>
    );
}
