import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchAsAnn, openTab, press, restart, setConnected } from './support/app';
import { files } from './support/phone';

/** Compose fills itself in just after it opens, which React must be told to wait for. */
async function openCompose(name: string | RegExp) {
    await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function write(to: string) {
    await openCompose('Compose');
    fireEvent.changeText(await screen.findByLabelText('To'), to);
    fireEvent.changeText(screen.getByLabelText('Subject'), 'Lunch');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Shall we say one?');
}

async function attach(name: string, content: string) {
    const uri = `file://cache/${name}`;
    files.set(uri, Buffer.from(content));
    const asset = { uri, name, size: content.length, mimeType: 'text/plain', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
    await press('Attach file');
}

test('mail written offline, with a file, survives two restarts and goes out once', async () => {
    const { server, ann } = await launchAsAnn();
    await setConnected(false);
    await write(ann.email);
    await attach('Zoë’s menu.txt', 'Soup');
    await screen.findByText(/^Not uploaded yet/);

    await restart();
    await openTab('Folders');
    await press(/^Drafts/);
    await openCompose(/, Lunch, /);
    expect((await screen.findByLabelText('Message')).props.value).toBe('Shall we say one?');
    await press('Send');

    await restart();
    await screen.findByText('1 message is waiting in the outbox.');
    await setConnected(true);
    await waitFor(async () => expect(await ann.list('scheduled')).toHaveLength(1));
    await server.advanceClock(5000);

    const inbox = await ann.list();
    expect(inbox).toMatchObject([{ subject: 'Lunch', snippet: 'Shall we say one?' }]);
    const { attachments } = await ann.get(`/messages/${inbox[0].id}`);
    expect(attachments).toMatchObject([{ filename: 'Zoë’s menu.txt', mime: 'text/plain', sizeBytes: 4 }]);
    expect(await ann.list('draft')).toEqual([]);
    expect([...files.keys()].filter((uri) => /uploads|cache/.test(uri))).toEqual([]);
});
