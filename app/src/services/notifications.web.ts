/** A browser cannot schedule a notification, so a timer shows it for as long as the page is open. */
import type { LocalNotification, TapListener } from './localNotification';

/** A longer delay overflows, and the timer fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

const tapListeners = new Set<TapListener>();
let timers: ReturnType<typeof setTimeout>[] = [];

/** Chrome on Android has the permission, but refuses a notification that comes from a page. */
const isSupported = (): boolean => 'Notification' in window && !/Android/.test(navigator.userAgent);

export async function askToNotify(): Promise<boolean> {
    return isSupported() && (await Notification.requestPermission()) === 'granted';
}

/** A page cannot open the browser's settings. */
export const openNotificationSettings: (() => void) | undefined = undefined;

export async function notifyNow({ id, title, body, messageId }: LocalNotification): Promise<void> {
    if (!isSupported() || Notification.permission !== 'granted') return;
    // The tag makes several open tabs show one notification.
    const shown = new Notification(title, { body, tag: id });
    shown.onclick = () => {
        window.focus();
        shown.close();
        for (const listener of tapListeners) listener({ id, messageId });
    };
}

export async function scheduleOnly(notifications: LocalNotification[]): Promise<void> {
    timers.forEach(clearTimeout);
    timers = notifications.flatMap((notification) => {
        const delay = notification.at.getTime() - Date.now();
        return delay > MAX_DELAY_MS ? [] : setTimeout(() => void notifyNow(notification), delay);
    });
}

export function listenForTaps(onTap: TapListener): () => void {
    tapListeners.add(onTap);
    return () => void tapListeners.delete(onTap);
}
