import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const SIZES = {
    caption: 'text-[12px] leading-[16px]',
    small: 'text-[13px] leading-[18px]',
    detail: 'text-[14px] leading-[20px]',
    body: 'text-[15px] leading-[21px]',
    large: 'text-[17px] leading-[23px]',
    title: 'text-[20px] leading-[26px]',
    display: 'text-[28px] leading-[34px]',
};
const WEIGHTS = { regular: 'font-regular', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };
export const TONES = {
    ink: 'text-ink',
    quiet: 'text-quiet',
    accent: 'text-accent',
    warning: 'text-warning',
    success: 'text-success',
    error: 'text-error',
    'on-fill': 'text-on-fill',
    'on-inverse': 'text-on-inverse',
    'inverse-accent': 'text-inverse-accent',
};

export type Tone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
    size?: keyof typeof SIZES;
    weight?: keyof typeof WEIGHTS;
    tone?: Tone;
}

/** Nested text inherits nothing, so give it its size too. `className` is for layout. */
export function Text({
    size = 'body',
    weight = 'regular',
    tone = 'ink',
    className = '',
    ...rest
}: TextProps): ReactNode {
    return <NativeText className={`${SIZES[size]} ${WEIGHTS[weight]} ${TONES[tone]} ${className}`} {...rest} />;
}
