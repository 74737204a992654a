import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Share } from 'react-native';
import { launch, launchAsAnn, openTab, press, setConnected } from './support/app';

const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a taken name leads to a suggestion, which is claimed and then shared', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const server = await launch();
    await (await server.signIn('A namesake')).post('/addresses', { local: 'ann.lee' });
    await press('Sign in');
    await type('Your name', 'Ann Lee');
    await type('Address', 'Ann.Lee@mail.test');

    const verdict = 'That address is taken. These are free:';
    await screen.findByText(verdict);
    // Android follows the live region by itself, so an announcement there would be heard twice.
    await waitFor(() => expect(announce.mock.calls.flat().includes(verdict)).toBe(Platform.OS === 'ios'));
    await press('Use lee.ann@mail.test');
    await press('Claim');
    await press('Claim it');

    await press('Share your address');
    expect(share).toHaveBeenCalledWith({ message: 'lee.ann@mail.test' });
});

test('offline, the rules still speak, and the check comes back with the network', async () => {
    await launch();
    await press('Sign in');
    await screen.findByText(/These are free/);
    await setConnected(false);

    await type('Address', 'ann_lee');
    await screen.findByText(/Use only a–z/);
    await press('Use ann.lee@mail.test');
    await screen.findByText('Could not check.');
    await setConnected(true);
    await screen.findByText('ann.lee@mail.test is free.');
});

test('a change made offline shows at once and is sent later, and a tenth address is the last', async () => {
    const { ann } = await launchAsAnn();
    for (const letter of 'abcdefghi') await ann.post('/addresses', { local: `ann.${letter}` });
    await openTab('Settings');
    await press(/^Addresses and signatures/);
    await screen.findByText(/the most a mailbox can hold/);
    expect(screen.queryByRole('button', { name: 'Add an address' })).toBeNull();

    await press('ann.a@mail.test');
    await setConnected(false);
    await press(/^Make this the default/);
    await screen.findByText('This is your default address');
    await setConnected(true);
    await waitFor(async () => expect((await ann.get('/addresses')).items[1].isDefault).toBe(true));
});
