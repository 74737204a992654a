/** The rows of a Section or a menu. */
import type { ReactNode } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { clauses } from '@/services/formatting';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ROW = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5';

interface RowText {
    label: string;
    detail?: string;
    icon?: IconName;
    iconColour?: string;
    isDestructive?: boolean;
}

function RowContent({ label, detail, icon, iconColour, isDestructive }: RowText): ReactNode {
    return (
        <>
            {icon && <Icon name={icon} size={22} tone={isDestructive ? 'error' : 'accent'} colour={iconColour} />}
            <View className="flex-1">
                <Text weight="medium" tone={isDestructive ? 'error' : 'ink'}>
                    {label}
                </Text>
                {detail && (
                    <Text size="small" tone="quiet">
                        {detail}
                    </Text>
                )}
            </View>
        </>
    );
}

export interface LinkRowProps extends RowText {
    onPress: () => void;
    /** The present choice or a count, at the end of the row. */
    value?: string;
    /** A chevron unless given; null for none. */
    endIcon?: IconName | null;
    /** A control of its own beside the row, such as an IconButton. */
    accessory?: ReactNode;
}

export function LinkRow({ onPress, value, endIcon = 'chevron-forward', accessory, ...text }: LinkRowProps): ReactNode {
    return (
        <View className="flex-row items-center">
            <Pressable
                role="button"
                aria-label={clauses(text.label, text.detail, value)}
                onPress={() => onPress()}
                className={`flex-1 active:opacity-60 ${ROW}`}
            >
                <RowContent {...text} />
                {value && (
                    <Text tone="quiet" numberOfLines={1} className="max-w-[50%]">
                        {value}
                    </Text>
                )}
                {endIcon && !accessory && <Icon name={endIcon} size={18} tone="outline" />}
            </Pressable>
            {accessory && <View className="flex-row items-center pr-1">{accessory}</View>}
        </View>
    );
}

interface ToggleProps extends RowText {
    value: boolean;
    onChange: (value: boolean) => void;
}

/** One of several choices (`radio`), or any of them (`checkbox`). */
export function ChoiceRow({ role, value, onChange, ...text }: ToggleProps & { role: 'radio' | 'checkbox' }): ReactNode {
    return (
        <Pressable
            role={role}
            aria-label={text.label}
            aria-checked={value}
            onPress={() => onChange(!value)}
            className={`active:opacity-60 ${ROW}`}
        >
            <RowContent {...text} />
            {value && <Icon name="checkmark" tone="accent" />}
        </Pressable>
    );
}

export function SwitchRow({ value, onChange, ...text }: ToggleProps): ReactNode {
    const { colors } = usePalette();
    const webThumb = Platform.OS === 'web' && { activeThumbColor: colors['on-fill'] };
    return (
        // The whole row is a target for a thumb. A screen reader or keyboard finds the switch itself.
        <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} className={ROW}>
            <RowContent {...text} />
            <Switch
                aria-label={text.label}
                value={value}
                onValueChange={onChange}
                trackColor={{ false: colors.outline, true: colors['accent-fill'] }}
                thumbColor={colors['on-fill']}
                {...webThumb}
            />
        </Pressable>
    );
}
