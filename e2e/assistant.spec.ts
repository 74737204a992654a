import type { Page } from '@playwright/test';
import type { TestUser } from '../server/test/support/client';
import { field } from './support/compose';
import { button, expect, inspectScreen, openTab, row, test } from './support/fixtures';

/** Loading Harper can outlast the app's patience on a slow machine. */
const loadAssistant = (ann: TestUser) => ann.call('POST', '/assistant/suggest', { text: 'A wrod at abcx.' });

/** Resolves with the text that the app sent. */
async function ask(page: Page) {
    const request = page.waitForRequest('**/assistant/suggest');
    await button(page, 'Assistant').click();
    return (await request).postDataJSON().text;
}

test('acceptance 9: rejecting a suggestion changes nothing, and the setting hides the button', async ({ app, ann }) => {
    await loadAssistant(ann);
    const sentence = 'I did not recieve a invoice.';
    const text = `Thanks for teh parcel.\n${sentence}`;
    await button(app, 'Compose').click();
    await field(app, 'Message').fill(text);
    await app.keyboard.press('Shift+Home');
    expect(await ask(app)).toBe(sentence);
    await expect(app.getByText('2 suggestions for your selection')).toBeVisible();
    await inspectScreen(app, 'assistant');
    await button(app, /^Reject: Change “recieve”/).click();
    await expect(app.getByText('1 suggestion for your selection')).toBeVisible();
    await expect(field(app, 'Message')).toHaveValue(text);

    await button(app, 'Close').click();
    await openTab(app, 'Settings');
    await app.getByRole('switch', { name: 'Compose assistant' }).click();
    await openTab(app, 'Inbox');
    await button(app, 'Compose').click();
    await expect(field(app, 'Message')).toBeVisible();
    await expect(button(app, 'Assistant')).toBeHidden();
});

test('it sees no quoted mail, keeps its place among edits and emoji, and never sends', async ({ app, server, ann }) => {
    await loadAssistant(ann);
    await server.deliver(ann, { subject: 'Plans', text: 'This is confidental.' });
    await row(app, 'Plans').click();
    await button(app, 'Forward').click();
    const body = field(app, 'Message');
    const quoted = await body.inputValue();
    const own = 'In order to celebrate 🎉 we meet tomorow at teh 🍕 place.';
    await body.fill(own + quoted);
    expect((await ask(app)).trim()).toBe(own);

    await button(app, /^Accept: Change “In order to”/).click();
    await body.fill((await body.inputValue()).replace('tomorow', 'on Friday 😀'));
    await expect(app.getByText('1 suggestion', { exact: true })).toBeVisible();
    await button(app, /^Accept/).click();
    const corrected = `To celebrate 🎉 we meet on Friday 😀 at the 🍕 place.${quoted}`;
    await expect(body).toHaveValue(corrected);
    await ask(app);
    await expect(app.getByText('No changes to suggest.')).toBeVisible();
    expect([...(await ann.list('scheduled')), ...(await ann.list('sent'))]).toEqual([]);
});

test('an assistant that does not answer in time says so, and leaves the draft alone', async ({ app }) => {
    await app.route('**/assistant/suggest', () => undefined);
    await button(app, 'Compose').click();
    await field(app, 'Message').fill('See you tomorow.');
    await app.clock.install();
    await ask(app);
    await app.clock.fastForward(26_000);
    await expect(app.getByText('Suggestions unavailable')).toBeVisible();
    await inspectScreen(app, 'assistant-unavailable');
    await expect(field(app, 'Message')).toHaveValue('See you tomorow.');
});
