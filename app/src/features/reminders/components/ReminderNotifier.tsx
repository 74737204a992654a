import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { usePresent } from '@/hooks/usePresent';
import { listenForTaps } from '@/services/notifications';
import { useReminderStore } from '@/stores/useReminderStore';
import { useReminders } from '../hooks/useReminders';
import { remindersNow, scheduleReminders } from '../scheduling';

/** Draws nothing. While there is a mailbox, it keeps the device's notifications current and follows a tap on one. */
export function ReminderNotifier(): ReactNode {
    const navigation = useNavigation();
    const reminders = JSON.stringify(useReminders(usePresent().timeZone));

    useEffect(() => {
        void scheduleReminders();
        // The user may have been to the system's settings to allow notifications.
        const subscription = AppState.addEventListener('change', (state) => state === 'active' && scheduleReminders());
        return () => subscription.remove();
    }, [reminders]);

    useEffect(
        () =>
            listenForTaps(({ id, messageId }) => {
                const reminder = remindersNow().find((each) => each.id === id);
                if (reminder) useReminderStore.getState().markSeen(reminder);
                navigation.navigate('Message', { id: reminder?.messageId ?? messageId });
            }),
        [navigation],
    );
    return null;
}
