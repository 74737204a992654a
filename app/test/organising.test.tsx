import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { api } from '@/services/api';
import { useOutboxStore } from '@/stores/useOutboxStore';
import { launchAsAnn, openTab, press, restart, setConnected } from './support/app';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => {}) }));

const rowOf = (subject: string) => screen.findByRole('button', { name: new RegExp(`, ${subject}, `) });
const allSent = () => waitFor(() => expect(useOutboxStore.getState().calls).toEqual([]));

/** As a screen reader does it. */
async function actOn(subject: string, actionName: string) {
    fireEvent(await rowOf(subject), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function nameIt(name: string) {
    fireEvent.changeText(await screen.findByLabelText('Name'), name);
    await press('Save');
    await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
}

test('a swipe archives with a tap of feedback, and a long press reaches the same actions', async () => {
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, { subject: 'Seed list', text: 'Hello' });
    fireEvent(await rowOf('Seed list'), 'swipeableWillOpen', 'right');
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Seed list')).toBeNull();
    fireEvent.press(screen.getByText('Undo'));

    fireEvent(await rowOf('Seed list'), 'longPress');
    await press('Delete');
    await openTab('Folders');
    await press('Trash');
    await actOn('Seed list', 'Delete');
    await press('Delete for good');
    await screen.findByText('Nothing here');
    await allSent();
    expect([...(await ann.list()), ...(await ann.list('trash'))]).toEqual([]);
});

test('folders and labels are made, opened, renamed and deleted', async () => {
    const { server, ann } = await launchAsAnn();
    const { id } = await server.deliver(ann, { subject: 'Seed list', text: 'Hello' });
    await openTab('Folders');
    await press('New folder');
    await nameIt('Garden');
    await press('New folder');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'garden');
    await press('Save');
    await screen.findByText('That name is already in use.');
    await press('Close');
    await press('New label');
    fireEvent.press(await screen.findByRole('radio', { name: 'Green' }));
    await nameIt('Sprng');
    await press('Options for Sprng');
    await press('Rename or recolour');
    await nameIt('Spring');
    await allSent();
    const [label] = (await ann.get('/labels')).items;
    expect(label).toMatchObject({ name: 'Spring', colour: '#1C9E57' });

    await ann.patch(`/messages/${id}`, { state: 'archived', labelIds: [label.id] });
    await press('Spring');
    await screen.findByRole('button', { name: /Seed list.*Labelled Spring/ });
    await press('Back');
    await press('Options for Spring');
    await press('Delete');
    await screen.findByText(/Its mail is kept/);
    await press('Delete');
    await waitFor(async () => expect(await ann.list('archived')).toMatchObject([{ id, labelIds: [] }]));
});

test('filters are written, checked, edited, reordered and deleted', async () => {
    const { ann } = await launchAsAnn();
    await ann.post('/filters', { conditions: { subjectContains: 'rota' }, actions: { archive: true } });
    await openTab('Settings');
    await press('Filters');
    await screen.findByText('Subject contains “rota”');
    await press('New filter');
    fireEvent.changeText(await screen.findByLabelText('From'), ' x@example.test ');
    fireEvent.changeText(screen.getByLabelText('Forward to'), 'bob');
    await press('Save');
    await screen.findByText('Enter an email address.');
    fireEvent.changeText(screen.getByLabelText('Forward to'), 'bob@okafor.example');
    await press('Save');

    await press('From x@example.test, Forward to bob@okafor.example');
    await screen.findByText('Edit filter');
    fireEvent.changeText(screen.getByLabelText('Forward to'), '');
    fireEvent(screen.getByLabelText('Star it'), 'valueChange', true);
    await press('Save');
    await press('Options for filter 2');
    await press('Move up');
    await allSent();
    const starring = { conditions: { from: 'x@example.test' }, actions: { star: true, forwardTo: null } };
    expect((await ann.get('/filters')).items).toMatchObject([starring, { actions: { archive: true } }]);

    await press('Options for filter 2');
    await press('Delete');
    await screen.findByText('Delete this filter?');
    await press('Delete');
    await waitFor(async () => expect((await ann.get('/filters')).items).toMatchObject([starring]));
});

test('a group counts more mail than the phone has loaded, and follows a change made offline', async () => {
    const { server, ann } = await launchAsAnn();
    await setConnected(false);
    for (let issue = 1; issue <= 52; issue += 1) {
        await server.sendMail({ to: ann.email, subject: `Issue ${issue}`, list: { id: 'letter.okafor.example' } });
    }
    await ann.patch('/me', { settings: { groupCategories: true } });
    await setConnected(true);
    await press(/^Newsletters, 52 messages/);

    await setConnected(false);
    await actOn('Issue 52', 'Archive');
    await press('Back');
    await screen.findByRole('button', { name: /^Newsletters, 51 messages/ });
    expect(screen.queryByText('No mail yet')).toBeNull();
});

test('actions made offline, then a restart, then a connection, are each applied once', async () => {
    const { server, ann } = await launchAsAnn();
    for (const subject of ['Archive me', 'Snooze me', 'File me', 'Mark me']) await server.deliver(ann, { subject });
    await rowOf('Mark me');
    await setConnected(false);
    await actOn('Archive me', 'Archive');
    await actOn('Snooze me', 'Snooze');
    await press(/^Next week/);
    await actOn('File me', 'Move');
    await press('New folder');
    await nameIt('Garden');
    await actOn('Mark me', 'Label');
    await press('New label');
    await nameIt('Work');
    await actOn('Mark me', 'Star');
    await screen.findByText(/7 changes are waiting/);

    await restart();
    await screen.findByRole('button', { name: /Mark me.*Starred, Labelled Work/ });
    expect(screen.queryByText(/(Archive|Snooze|File) me/)).toBeNull();
    expect(await ann.list()).toHaveLength(4);

    const sent: string[] = [];
    const listener = api.interceptors.response.use((response) => {
        const { method, url } = response.config;
        if (method !== 'get' && url !== '/me') sent.push(`${method} ${url?.split('/')[1]}`);
        return response;
    });
    await setConnected(true);
    await allSent();
    api.interceptors.response.eject(listener);

    const change = 'patch messages';
    expect(sent).toEqual([change, change, 'post folders', change, 'post labels', change, change]);
    const [[folder], [label]] = [(await ann.get('/folders')).items, (await ann.get('/labels')).items];
    expect(await ann.list()).toMatchObject([{ subject: 'Mark me', isStarred: true, labelIds: [label.id] }]);
    expect(await ann.list('archived')).toMatchObject([{ subject: 'Archive me' }]);
    expect(await ann.list('snoozed')).toMatchObject([{ subject: 'Snooze me' }]);
    expect(await ann.list(folder.id)).toMatchObject([{ subject: 'File me' }]);
});
