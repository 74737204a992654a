import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const EMAIL_INPUT = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;

interface FieldProps {
    label: string;
    /** The label is still read out. */
    isLabelHidden?: boolean;
    isOptional?: boolean;
    hint?: string;
    error?: string | null;
}

export function FieldError({ text }: { text: string }): ReactNode {
    return (
        <View role="alert" aria-live="polite" className="flex-row items-center gap-2">
            <Icon name="close-circle" size={18} tone="error" />
            <Text size="detail" tone="error" className="flex-1">
                {text}
            </Text>
        </View>
    );
}

/** A label above any control, and its hint or error below. */
export function Field(props: PropsWithChildren<FieldProps>): ReactNode {
    const { label, isLabelHidden, isOptional, hint, error, children } = props;
    const { t } = useTranslation();
    return (
        <View className="gap-2">
            {!isLabelHidden && (
                <View className="flex-row flex-wrap items-baseline gap-x-1.5">
                    <Text weight="medium" className="max-w-full">
                        {label}
                    </Text>
                    {isOptional && (
                        <Text size="small" tone="quiet">
                            {t('common.optional')}
                        </Text>
                    )}
                </View>
            )}
            {children}
            {!!error && <FieldError text={error} />}
            {!error && !!hint && (
                <Text size="small" tone="quiet">
                    {hint}
                </Text>
            )}
        </View>
    );
}

interface TextFieldProps extends FieldProps, TextInputProps {
    icon?: IconName;
    /** Marks the box as wrong, for a field that words its own errors. */
    isInvalid?: boolean;
    /** It has no box, for a row of a card, which shows the label itself. With many lines, it fills the card. */
    isBare?: boolean;
    /** Shown inside the box, before the text, which wraps below it when there is no room. */
    start?: ReactNode;
    /** Shown inside the box, after the text. */
    end?: ReactNode;
    ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
    const {
        label,
        isBare,
        isLabelHidden,
        isOptional,
        hint,
        error,
        icon,
        isInvalid = Boolean(error),
        start,
        end,
        className = '',
        ...input
    } = props;
    const { colors, scheme } = usePalette();
    const [isFocused, setFocused] = useState(false);
    const calmBorder = isFocused ? 'border-accent' : 'border-outline';
    const box = `rounded-lg border bg-surface px-3 ${isInvalid ? 'border-error' : calmBorder}`;
    // Until something is typed it needs little room, so it stays on the last line of what it follows.
    const widthAfterStart = input.value ? 'w-36 grow' : 'w-px grow';
    const fills = isBare && input.multiline;
    const control = (
        <View
            className={`flex-row gap-x-2 ${fills ? 'h-44 grow' : 'items-center'} ${start ? 'flex-wrap' : ''} ${isBare ? '' : box}`}
        >
            {icon && <Icon name={icon} tone="quiet" />}
            {start}
            <TextInput
                aria-label={label}
                aria-invalid={isInvalid}
                placeholderTextColor={colors.quiet}
                keyboardAppearance={scheme}
                textAlignVertical={input.multiline ? 'top' : 'center'}
                {...input}
                onFocus={(event) => {
                    setFocused(true);
                    input.onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    input.onBlur?.(event);
                }}
                className={`${start ? widthAfterStart : 'min-w-0 flex-1'} py-3 font-regular text-[16px] text-ink web:outline-none ${input.multiline ? 'min-h-24' : 'min-h-12'} ${className}`}
            />
            {end}
        </View>
    );
    return isBare ? control : <Field {...{ label, isLabelHidden, isOptional, hint, error }}>{control}</Field>;
}
