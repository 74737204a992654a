import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName, type IconTone } from './Icon';

export interface IconButtonProps {
    icon: IconName;
    /** What a screen reader calls it. */
    label: string;
    onPress: () => void;
    tone?: IconTone;
    size?: number;
    disabled?: boolean;
    className?: string;
}

export function IconButton(props: IconButtonProps): ReactNode {
    const { icon, label, onPress, tone, size = 24, disabled, className = '' } = props;
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-40' : ''} ${className}`}
        >
            <Icon name={icon} size={size} tone={tone} />
        </Pressable>
    );
}
