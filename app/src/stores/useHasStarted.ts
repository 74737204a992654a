import { create } from 'zustand';
import { SECOND_MS } from '@pfmail/common/time';

/** False until the first frame of the first screen is out. Swipes, loads and whatever is out of sight wait for it. */
export const useHasStarted = create(() => false);

/** Call once the first screen is mounted. */
export function finishStart(): void {
    const finish = (): void => {
        clearTimeout(whileHidden);
        useHasStarted.setState(true);
    };
    // A tab that is opened in the background gets no frames, and must still send what waits in its outbox.
    const whileHidden = setTimeout(finish, SECOND_MS);
    // The callback runs just before the frame is painted, and its timer just after.
    requestAnimationFrame(() => setTimeout(finish));
}
