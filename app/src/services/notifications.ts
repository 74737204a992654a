/** Notifications that the device itself keeps and shows. No push token is ever asked for. */
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, TapListener } from './localNotification';

const CHANNEL_ID = 'reminders';
/** iOS keeps 64 and drops the rest. Later ones get their turn when the app is next opened. */
const MAX_SCHEDULED = 60;

Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

async function ensureChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: t('reminders.title'),
        importance: Notifications.AndroidImportance.HIGH,
    });
}

/** Whether the device may notify. It asks the user the first time. */
export async function askToNotify(): Promise<boolean> {
    // Android 13 shows its question only once a channel exists.
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
}

export const openNotificationSettings: (() => void) | undefined = () => void Linking.openSettings();

function triggerOf({ at, followsWallClock }: LocalNotification): Notifications.NotificationTriggerInput {
    const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
    // Only iOS has a trigger by the wall clock.
    if (!followsWallClock || Platform.OS !== 'ios') return { type: DATE, date: at, channelId: CHANNEL_ID };
    return {
        type: CALENDAR,
        year: at.getFullYear(),
        month: at.getMonth() + 1,
        day: at.getDate(),
        hour: at.getHours(),
        minute: at.getMinutes(),
    };
}

async function hand(
    { id, title, body, messageId }: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
    await Notifications.scheduleNotificationAsync({ content: { title, body, data: { id, messageId } }, trigger });
}

export function notifyNow(notification: LocalNotification): Promise<void> {
    return hand(notification, Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null);
}

let scheduling = Promise.resolve();

/** Replaces all that is scheduled. The soonest must come first. Calls run one after another. */
export function scheduleOnly(notifications: LocalNotification[]): Promise<void> {
    const replace = async (): Promise<void> => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        if (notifications.length > 0) await ensureChannel();
        for (const each of notifications.slice(0, MAX_SCHEDULED)) await hand(each, triggerOf(each));
    };
    // If the device refuses, the reminder still shows in the app.
    scheduling = scheduling.then(replace).catch(() => undefined);
    return scheduling;
}

/** Also reports the tap that started the app. Returns the function that stops it. */
export function listenForTaps(onTap: TapListener): () => void {
    const report = (response: Notifications.NotificationResponse | null): void => {
        const { id, messageId } = response?.notification.request.content.data ?? {};
        if (typeof id !== 'string' || typeof messageId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        onTap({ id, messageId });
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
}
