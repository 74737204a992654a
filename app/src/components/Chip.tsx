import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
    label: string;
    onPress: () => void;
    icon?: IconName;
    isSelected?: boolean;
    accessibilityLabel?: string;
}

export function Chip({ label, onPress, icon, isSelected, accessibilityLabel = label }: ChipProps): ReactNode {
    const tone = isSelected ? 'accent' : 'ink';
    const look = isSelected ? 'border-accent bg-accent-tint' : 'border-outline bg-surface';
    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onPress()}
            className="min-h-11 max-w-[96%] justify-center active:opacity-60"
        >
            <View className={`flex-row items-center gap-1.5 rounded-full border px-3 py-1.5 ${look}`}>
                {icon && <Icon name={icon} size={16} tone={tone} />}
                <Text size="detail" weight="medium" tone={tone} numberOfLines={1} className="shrink">
                    {label}
                </Text>
            </View>
        </Pressable>
    );
}
