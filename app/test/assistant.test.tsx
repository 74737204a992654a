import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ownWordsIn } from '@/features/assistant/ownWords';
import { afterAccepting, afterTyping, reviewOf, type Review } from '@/features/assistant/review';
import { launchAsAnn, press, setConnected } from './support/app';

function review(text: string, changes: Record<string, string>) {
    const suggestions = Object.entries(changes).map(([original, replacement]) => {
        const start = text.indexOf(original);
        const range = { start, end: start + original.length };
        return { id: original, range, original, replacement, kind: 'spelling', state: 'pending' } as const;
    });
    return reviewOf(text, suggestions);
}

const withAllAccepted = (open: Review): string =>
    open.suggestions[0] ? withAllAccepted(afterAccepting(open, open.suggestions[0])) : open.text;

test('accepting or typing moves the other suggestions, and editing its words drops one', () => {
    const open = review('😀 the the thier 🎉 tomorow', { 'the the': 'the', thier: 'their', tomorow: 'tomorrow' });
    expect(withAllAccepted(open)).toBe('😀 the their 🎉 tomorrow');
    expect(withAllAccepted(afterTyping(open, '😀 the the thier 🎉🎉 tomorow'))).toBe('😀 the their 🎉🎉 tomorrow');
    expect(withAllAccepted(afterTyping(open, '😀 the the thief 🎉 tomorow'))).toBe('😀 the thief 🎉 tomorrow');
    expect(withAllAccepted(afterTyping(open, '😀 the the thier 🎉 tomorows'))).toBe('😀 the their 🎉 tomorows');
});

test('quoted mail, a forwarded message and the signature are left out, even of a selection', () => {
    const lines = ['Yes.', '-- ', 'Ann', '', 'Tom wrote:', '> Lunch?', 'At one.', '---------- Forwarded', 'Secret'];
    const draft = lines.join('\n');
    const { text, inDraft } = ownWordsIn(draft, { start: 0, end: draft.length });
    expect(text).toBe('Yes.\n\nAt one.\n');
    expect(inDraft(text.indexOf('At'))).toBe(draft.indexOf('At'));
    expect(ownWordsIn(draft, { start: draft.indexOf('nch'), end: draft.indexOf(' one') }).text).toBe('At');
});

test('a selection is corrected, a failure leaves the draft alone, and the setting hides the button', async () => {
    const { ann } = await launchAsAnn();
    // Loading Harper can outlast the app's patience on a slow machine.
    await ann.post('/assistant/suggest', { text: 'A wrod at abcx.' }).catch(() => undefined);
    await press('Compose');
    const body = await screen.findByLabelText('Message');
    fireEvent.changeText(body, 'I sent teh form. Did you recieve it?');
    fireEvent(body, 'selectionChange', { nativeEvent: { selection: { start: 17, end: 36 } } });
    await press('Assistant');
    await screen.findByText('1 suggestion for your selection');
    await press(/^Accept/);
    expect(body).toHaveDisplayValue('I sent teh form. Did you receive it?');

    await setConnected(false);
    await press('Assistant');
    await screen.findByText('Suggestions unavailable');
    expect(body).toHaveDisplayValue('I sent teh form. Did you receive it?');

    await setConnected(true);
    await ann.patch('/me', { settings: { assistantEnabled: false } });
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Assistant' })).toBeNull());
});
