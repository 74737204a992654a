import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Dimensions, type View } from 'react-native';
import { useHasStarted } from '@/stores/useHasStarted';

/** Few enough that a tap is answered between two steps. */
const ITEMS_A_STEP = 4;
/** A list that recycles its rows mounts about this many. */
const MOST_IN_STEPS = 20;

/**
 * How many items a list should draw while the app starts. The first frame has `first`, and as many more as could fit
 * in the window under the view that takes `ref`. The rest follow in steps, and then the limit is Infinity.
 */
export function useLimitAtStart(first: number, leastHeight: number): { ref: RefObject<View | null>; limit: number } {
    const hasStarted = useHasStarted();
    const ref = useRef<View>(null);
    const [limit, setLimit] = useState(hasStarted ? Infinity : first);

    useLayoutEffect(() => {
        if (hasStarted || !ref.current) return;
        const room = Dimensions.get('window').height - ref.current.getBoundingClientRect().bottom;
        if (room > 0) setLimit(first + Math.ceil(room / leastHeight));
    }, [hasStarted, first, leastHeight]);
    useEffect(() => {
        if (!hasStarted || limit === Infinity) return;
        const timer = setTimeout(() => setLimit(limit < MOST_IN_STEPS ? limit + ITEMS_A_STEP : Infinity));
        return () => clearTimeout(timer);
    }, [hasStarted, limit]);
    return { ref, limit };
}
