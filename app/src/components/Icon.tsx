import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { TONES } from './Text';

const ICON_TONES = { ...TONES, outline: 'text-outline' };

export type IconName = keyof typeof Ionicons.glyphMap;
export type IconTone = keyof typeof ICON_TONES;

interface IconProps {
    name: IconName;
    size?: number;
    tone?: IconTone;
    /** A colour that the user chose, in place of the tone. */
    colour?: string;
}

/**
 * Hidden from screen readers: the control or text beside it carries the meaning. It is one letter of a font that the
 * start has loaded, where Ionicons' own component would look for the font again for every icon.
 */
export function Icon({ name, size = 20, tone = 'ink', colour }: IconProps): ReactNode {
    return (
        <Text
            aria-hidden
            allowFontScaling={false}
            className={`font-icons web:select-none ${colour ? '' : ICON_TONES[tone]}`}
            style={colour ? { fontSize: size, color: colour } : { fontSize: size }}
        >
            {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
        </Text>
    );
}
