import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

/** A list's `refreshControl`. */
export function PullToRefresh(props: RefreshControlProps): ReactNode {
    const { colors } = usePalette();
    return (
        <RefreshControl
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
            {...props}
        />
    );
}
