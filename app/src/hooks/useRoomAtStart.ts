import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Dimensions, type View } from 'react-native';
import { useHasStarted } from '@/stores/useHasStarted';

/**
 * How much of the window is left under the view that takes `ref`, so that the app's first frame holds only what can be
 * seen. It is 0 until it is measured, which is before that frame, and has no end once the app has started.
 */
export function useRoomAtStart(): { ref: RefObject<View | null>; room: number } {
    const hasStarted = useHasStarted();
    const ref = useRef<View>(null);
    const [room, setRoom] = useState(0);
    useLayoutEffect(() => {
        if (hasStarted || !ref.current) return;
        setRoom(Math.max(0, Dimensions.get('window').height - ref.current.getBoundingClientRect().bottom));
    }, [hasStarted]);
    return { ref, room: hasStarted ? Infinity : room };
}
