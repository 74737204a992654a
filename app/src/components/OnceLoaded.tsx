import type { PropsWithChildren, ReactNode } from 'react';
import { describeError } from '@/services/api';
import { refreshStores, useLoadOutcome } from '@/stores/registry';
import { ErrorState, LoadingState } from './States';

/** Wraps an empty state, so that a screen never says that there is nothing before the server has said so. */
export function OnceLoaded({ store, children }: PropsWithChildren<{ store: object }>): ReactNode {
    const outcome = useLoadOutcome(store);
    if (!outcome) return <LoadingState />;
    return outcome.isLoaded ? children : <ErrorState text={describeError(outcome.error)} onRetry={refreshStores} />;
}
