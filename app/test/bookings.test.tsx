import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { useBookingStore } from '@/stores/useBookingStore';
import { addDays, dayIn } from '@pfmail/common/time';
import { cancellation, confirmation, flight, stay } from '../../server/test/support/booking-mail';
import { launchAsAnn, openTab, press, restart, setConnected } from './support/app';
import { files } from './support/phone';

const at = (days: number, time: string) => `${addDays(dayIn(Date.now(), 'UTC'), days)}T${time}`;
const STAY = stay(at(9, '15:00'), at(11, '11:00'));
const CODE = 'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';

test('a flight that was never opened has its ticket and boarding code after a restart with no signal', async () => {
    const { server, ann } = await launchAsAnn();
    const trip = confirmation(flight('214', ['LGW', at(9, '07:25')], ['LIS', at(9, '10:15')]));
    await server.deliver(ann, {
        ...trip,
        html: `${trip.html}<img src="cid:code" width="80" height="80">`,
        attachments: [
            { cid: 'code', filename: 'code.gif', content: CODE, encoding: 'base64' },
            { filename: 'boarding.pkpass', content: 'A pass' },
        ],
    });
    await waitFor(() => expect(useBookingStore.getState().kept).toHaveLength(1));
    await setConnected(false);
    await restart();

    await openTab('Folders');
    await press(/^Bookings/);
    await press(/ZL 214 · Q7XK2M/);
    await screen.findByLabelText(/^Flight, Skylark Air, ZL 214, leaves London Gatwick, .*7:25.*, Seat 14A/);
    expect((await screen.findByLabelText('Message body')).props.source.html).toContain(`data:image/gif;base64,${CODE}`);
    await press('Copy booking reference');
    expect(setStringAsync).toHaveBeenLastCalledWith('Q7XK2M');
    fireEvent.press(screen.getAllByText('boarding.pkpass')[0]!);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(String(files.get(jest.mocked(shareAsync).mock.lastCall![0]))).toBe('A pass');
});

test('Add to calendar waits for a signal, and a cancellation then ends the card and its entry', async () => {
    const { server, ann } = await launchAsAnn();
    const entries = async () => (await ann.get('/companions/calendar')).items;
    await ann.patch('/me', { settings: { linkCalendar: true } });
    await server.deliver(ann, confirmation(STAY));
    await press(/Your booking is confirmed/);
    await screen.findByText('2 nights');
    await screen.findByText('Add to calendar');

    await setConnected(false);
    await press('Add to calendar');
    await screen.findByText('In your calendar');
    expect(await entries()).toEqual([]);
    await setConnected(true);
    await waitFor(async () => expect(await entries()).toMatchObject([{ title: 'Casa do Rio' }]));

    await server.advanceClock(1000);
    await server.deliver(ann, cancellation('44710932'));
    await screen.findByText('Cancelled');
    expect(screen.queryByText('In your calendar')).toBeNull();
    expect(await entries()).toEqual([]);
});
