import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { addDays, dayIn } from '@pfmail/common/time';
import { billMail, invitationMail } from '../../server/test/support/card-mail';
import { happen, launchAsAnn, press, restart, setConnected } from './support/app';

const notifications = jest.mocked(Notifications);
const inDays = (days: number) => addDays(dayIn(Date.now(), 'UTC'), days);
const lastScheduled = () => notifications.scheduleNotificationAsync.mock.lastCall?.[0];

beforeEach(() => notifications.scheduleNotificationAsync.mockClear());

test('Remind me has the phone notify at 09:00 the day before, and a tap opens the message', async () => {
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, billMail(inDays(5)));
    await press('Remind me');

    await screen.findByText('Nothing needs you');
    const morning = new Date(`${inDays(4)}T09:00:00Z`);
    const trigger =
        Platform.OS === 'ios'
            ? { type: 'calendar', day: morning.getDate(), hour: morning.getHours() }
            : { type: 'date', date: morning };
    await waitFor(() => expect(lastScheduled()).toMatchObject({ content: { title: 'Riverside Water' }, trigger }));
    expect(lastScheduled()!.content.body).toContain('42.50');

    const [onTap] = notifications.addNotificationResponseReceivedListener.mock.lastCall!;
    await happen(() => onTap({ notification: { request: lastScheduled() } } as never));
    await screen.findByLabelText('Message body');
    await press('Cancel reminder');
    await screen.findAllByRole('button', { name: 'Remind me' });
    await waitFor(async () => expect((await ann.get('/action-items')).items).toMatchObject([{ status: 'open' }]));
});

test('a reminder whose time has passed notifies at once, and shows until it is seen', async () => {
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, billMail(inDays(0)));
    await press('Remind me');

    const trigger = Platform.OS === 'ios' ? null : { channelId: 'reminders' };
    await waitFor(() => expect(lastScheduled()?.trigger).toEqual(trigger));
    await waitFor(async () => expect((await ann.get('/reminders')).items).toHaveLength(1));
    await restart();
    await press('Dismiss reminder for Riverside Water');
    await waitFor(async () => expect((await ann.get('/reminders')).items).toEqual([]));
});

test('offline and with notifications denied, a reminder still saves, while an answer fails at once', async () => {
    notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false } as never);
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, billMail(inDays(5)));
    await server.deliver(ann, invitationMail([`DTSTART;VALUE=DATE:${inDays(3).replaceAll('-', '')}`]));
    await screen.findByText('Allotment committee');
    await setConnected(false);

    await press('Remind me');
    await screen.findByText('Notifications are off');
    await press('Yes');
    await screen.findByText('Answering needs a connection.');

    await setConnected(true);
    await waitFor(async () =>
        expect((await ann.get('/action-items?all=1')).items).toMatchObject([
            { status: 'open' },
            { status: 'reminded' },
        ]),
    );
});
