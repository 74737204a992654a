import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { deviceTimeZone } from '@/services/formatting';
import { presentIn, type Present } from '@pfmail/common/needs-you';
import { SECOND_MS } from '@pfmail/common/time';

const TICK_MS = 20 * SECOND_MS;

/** Now, in the device's zone. The component is drawn again as time passes, and on a return to the app. */
export function usePresent(): Present {
    const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
    useEffect(() => {
        const timer = setInterval(tick, TICK_MS);
        const subscription = AppState.addEventListener('change', tick);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, []);
    return presentIn(deviceTimeZone(), Date.now());
}
