/** The kinds of text on a card. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text, type Tone } from '@/components/Text';

interface LineProps {
    /** The part that the eye should catch. */
    lead?: string;
    tone?: Tone;
    text?: string;
    lines?: number;
}

export function Line({ lead, tone = 'quiet', text, lines }: LineProps): ReactNode {
    if (!lead && !text) return null;
    return (
        <Text size="small" tone="quiet" numberOfLines={lines}>
            {lead && (
                <Text size="small" weight="semibold" tone={tone}>
                    {lead}
                </Text>
            )}
            {lead && text ? ` · ${text}` : text}
        </Text>
    );
}

interface NoteProps {
    icon: IconName;
    tone?: Tone;
    text: string | false | undefined;
    className?: string;
}

export function Note({ icon, tone = 'quiet', text, className = 'mt-0.5' }: NoteProps): ReactNode {
    if (!text) return null;
    return (
        <View className={`flex-row gap-1.5 ${className}`}>
            <View className="pt-0.5">
                <Icon name={icon} size={14} tone={tone} />
            </View>
            <Text size="small" weight={tone === 'quiet' ? 'regular' : 'medium'} tone={tone} className="min-w-0 flex-1">
                {text}
            </Text>
        </View>
    );
}

export function Fact({ label, value }: { label: string; value: string | undefined }): ReactNode {
    if (!value) return null;
    return (
        <View className="shrink grow">
            <Text size="small" tone="quiet">
                {label}
            </Text>
            <Text weight="semibold" selectable>
                {value}
            </Text>
        </View>
    );
}
