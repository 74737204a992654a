import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** A list's `refreshControl`. */
export function PullToRefresh(props: RefreshControlProps): ReactNode {
    const { colors } = useTheme();
    return (
        <RefreshControl
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
            {...props}
        />
    );
}
