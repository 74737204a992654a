import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { today } from '@/services/formatting';
import { launchAsAnn, openTab, press, setConnected } from './support/app';

test('a vacation reply needs its text, and one that is saved offline reaches the server', async () => {
    const { ann } = await launchAsAnn();
    await openTab('Settings');
    await press('Vacation reply, Off');
    fireEvent(await screen.findByLabelText('Reply while I am away'), 'valueChange', true);
    await press('Save');
    await screen.findByText('Write the reply that senders will get.');

    fireEvent.changeText(screen.getByLabelText('Reply'), 'Back next week.');
    const firstDay = today();
    await setConnected(false);
    await press('Save');
    await screen.findByRole('button', { name: /^Vacation reply, Until/ });
    await setConnected(true);
    await waitFor(async () => expect((await ann.get('/vacation')).enabled).toBe(true));
    const { body, start, end } = await ann.get('/vacation');
    expect(body).toBe('Back next week.');
    expect(start <= firstDay && firstDay < end).toBe(true);
});
