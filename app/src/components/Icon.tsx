import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { usePalette, type ColorRole } from '@/hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    tone?: ColorRole;
    /** A colour that the user chose, in place of the tone. */
    colour?: string;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'ink', colour }: IconProps): ReactNode {
    const { colors } = usePalette();
    return <Ionicons aria-hidden name={name} size={size} color={colour ?? colors[tone]} />;
}
