import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette, type ColorRole } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
    filled: 'min-h-[50px] px-4 bg-accent-fill',
    outlined: 'min-h-11 px-3 border border-outline',
    text: 'min-h-11 px-2',
};

export interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    isBusy?: boolean;
    disabled?: boolean;
    isDestructive?: boolean;
    /** Marks the chosen one of several, such as an invitation's answer. */
    isSelected?: boolean;
    /** For screen readers, when the label alone is unclear. It should start with the label. */
    accessibilityLabel?: string;
    className?: string;
}

function Spinner({ tone }: { tone: ColorRole }): ReactNode {
    return <ActivityIndicator aria-hidden color={usePalette().colors[tone]} />;
}

export function Button(props: ButtonProps): ReactNode {
    const { label, onPress, variant = 'outlined', icon, isBusy, disabled, isSelected, className = '' } = props;
    const plainTone = props.isDestructive ? 'error' : 'accent';
    const tone = variant === 'filled' ? 'on-fill' : plainTone;
    const state = `${disabled ? 'opacity-50' : ''} ${isSelected ? 'bg-accent-tint' : ''}`;
    const shownIcon = isSelected ? 'checkmark' : icon;
    return (
        <Pressable
            role="button"
            aria-label={props.accessibilityLabel ?? label}
            aria-busy={isBusy}
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            disabled={disabled || isBusy}
            onPress={() => onPress()}
            className={`min-w-11 flex-row items-center justify-center gap-1.5 rounded-lg py-1.5 active:opacity-60 ${VARIANTS[variant]} ${state} ${className}`}
        >
            {isBusy ? <Spinner tone={tone} /> : shownIcon && <Icon name={shownIcon} size={18} tone={tone} />}
            <Text weight="semibold" tone={tone} className="shrink text-center">
                {label}
            </Text>
        </Pressable>
    );
}
