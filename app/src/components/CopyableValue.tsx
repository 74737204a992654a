import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CopyButton, copyText } from './CopyButton';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Past this many characters a value needs the room that large type and a labelled button would take. */
const SHORT_LENGTH = 14;

interface CopyableValueProps {
    label: string;
    value: string;
    /** What a screen reader calls the button. */
    copyLabel: string;
}

/** A number to read out or paste, such as a booking reference. */
export function CopyableValue({ label, value, copyLabel }: CopyableValueProps): ReactNode {
    const isShort = value.length <= SHORT_LENGTH;
    return (
        <View className={`grow flex-row items-center justify-between gap-2 ${isShort ? 'flex-wrap' : ''} max-w-full`}>
            <View className="max-w-full shrink">
                <Text size="small" tone="quiet">
                    {label}
                </Text>
                <Text size={isShort ? 'title' : 'body'} weight="bold" selectable className="tracking-wide">
                    {value}
                </Text>
            </View>
            {isShort ? (
                <CopyButton value={value} accessibilityLabel={copyLabel} />
            ) : (
                <IconButton
                    icon="copy-outline"
                    size={20}
                    tone="accent"
                    label={copyLabel}
                    onPress={() => copyText(value)}
                />
            )}
        </View>
    );
}
