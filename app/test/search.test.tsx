import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useMessageStore } from '@/stores/useMessageStore';
import { launchAsAnn, openTab, press, setConnected } from './support/app';

const type = async (text: string) => fireEvent.changeText(await screen.findByPlaceholderText('Search mail'), text);

const expectResults = (subjects: string[]) =>
    waitFor(() => {
        const shown = ['Lease', 'Picnic'].filter((subject) =>
            screen.queryByRole('button', { name: new RegExp(`, ${subject}, `) }),
        );
        expect(shown).toEqual(subjects);
    });

test('words and chips narrow a search, which offline covers the saved mail and says so', async () => {
    const { server, ann } = await launchAsAnn();
    const label = await ann.post('/labels', { name: 'Home', colour: '#625FFF' });
    const text = `${'Hello there. '.repeat(30)} Meet at the café.`;
    await server.deliver(ann, { subject: 'Lease', text, attachments: [{ filename: 'a.pdf', content: 'a' }] });
    const picnic = await server.deliver(ann, { from: 'Priya <priya@nair.example>', subject: 'Picnic', text });
    await ann.patch(`/messages/${picnic.id}`, { labelIds: [label.id] });
    await waitFor(() => expect(useMessageStore.getState().savedBodyIds).toHaveLength(2));

    await openTab('Search');
    await type('CAFE');
    await expectResults(['Lease', 'Picnic']);
    await press('Has attachment');
    await expectResults(['Lease']);
    await press('Has attachment');
    for (const name of ['Label', 'Home']) await press(name);
    await expectResults(['Picnic']);
    await press('Label: Home');

    await setConnected(false);
    await screen.findByText('Offline, search covers only the mail saved on this device.');
    await expectResults(['Lease', 'Picnic']);
    await press('From');
    const sender = await screen.findByLabelText('Name or address');
    fireEvent.changeText(sender, 'pri');
    fireEvent(sender, 'submitEditing');
    await expectResults(['Picnic']);
    await type('tearoom');
    await screen.findByText('Nothing matches');
});
