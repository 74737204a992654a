import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 5;

/** For long work on the main thread: awaiting the function returned lets other work in, once every few milliseconds. */
export function pacer(): () => Promise<void> | undefined {
    let sliceEnd = performance.now() + SLICE_MS;
    const giveWay = async (): Promise<void> => {
        await nextTurn();
        sliceEnd = performance.now() + SLICE_MS;
    };
    return () => (performance.now() < sliceEnd ? undefined : giveWay());
}
