import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLabelsAmong } from '@/stores/useLabelStore';

/** A message's labels. Nothing is drawn for one that has none. */
export function LabelTags({ labelIds, className }: { labelIds: string[]; className: string }): ReactNode {
    const labels = useLabelsAmong(labelIds);
    if (labels.length === 0) return null;
    return (
        <View className={`flex-row flex-wrap gap-1.5 ${className}`}>
            {labels.map(({ id, name, colour }) => (
                <View
                    key={id}
                    className="max-w-full flex-row items-center gap-1 rounded-full border border-divider px-2 py-0.5"
                >
                    <Icon name="pricetag" size={12} colour={colour} />
                    <Text size="caption" weight="medium" tone="quiet" numberOfLines={1} className="shrink">
                        {name}
                    </Text>
                </View>
            ))}
        </View>
    );
}
