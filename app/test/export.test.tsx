import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { launchAsAnn, openTab, press, setConnected } from './support/app';

test('an export fails at once when offline, and otherwise ends in a link to share', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, { subject: 'Lease', text: 'Hello' });
    await openTab('Settings');
    await press('Export');
    await setConnected(false);
    await press(/A zip of/);
    // An answer that was already on its way may still count as contact, and then the call itself fails.
    await screen.findByText(/^Exporting needs a connection|^The server cannot be reached/);

    await setConnected(true);
    await waitFor(() => expect(useConnectionStore.getState().isOnline).toBe(true));
    expect((await ann.get('/exports')).items).toEqual([]);
    await press(/A zip of/);
    await press('Share the link');
    expect(screen.getByText(/^1 message, /)).toBeTruthy();
    expect(share).toHaveBeenCalledWith({ message: (await ann.get('/exports')).items[0].url });
});
