import { readFile } from 'node:fs/promises';
import { button, expect, inspectScreen, messageBody, openTab, row, signIn, test } from './support/fixtures';

const SKYLARK = 'Skylark Air <hello@skylark.example>';

test('mail appears without a refresh, newest first, and is read once opened', async ({
    app,
    server,
    ann,
    moveClockTo,
}) => {
    await server.deliver(ann, { subject: 'Photos from Sunday', text: 'Here are the best ones.' });
    await moveClockTo(Date.now() + 1000);
    const { id } = await server.deliver(ann, {
        from: SKYLARK,
        subject: 'Our winter timetable',
        html: '<p>Hello Ann,</p><p>More flights to Lisbon.</p><img src="https://t.skylark.example/o.gif" width="1" height="1">',
        attachments: [{ filename: 'timetable.txt', content: 'Mondays at seven' }],
    });
    await expect(button(app, /^Unread, Skylark Air, Our winter timetable, /)).toBeVisible();
    const top = async (subject: string) => (await row(app, subject).boundingBox())!.y;
    await expect.poll(async () => (await top('Our winter timetable')) < (await top('Photos from Sunday'))).toBe(true);

    await row(app, 'Our winter timetable').click();
    await expect(app.getByText('1 tracker removed')).toBeVisible();
    await expect(app.getByText('skylark.example')).toBeVisible();
    await inspectScreen(app, 'message');
    const [download] = await Promise.all([app.waitForEvent('download'), button(app, /^timetable.txt/).click()]);
    expect(download.suggestedFilename()).toBe('timetable.txt');
    expect(await readFile(await download.path(), 'utf8')).toBe('Mondays at seven');

    await button(app, 'Back').click();
    await expect(button(app, /^Skylark Air, Our winter timetable/)).toBeVisible();
    await expect.poll(async () => (await ann.get(`/messages/${id}`)).isRead).toBe(true);
    await inspectScreen(app, 'inbox');
});

test('archiving can be undone, and Trash asks before deleting for good', async ({ app, server, ann }) => {
    await server.deliver(ann, { subject: 'Old news', text: 'Nothing much.' });
    await row(app, 'Old news').click();
    await button(app, 'Archive').click();
    await button(app, 'Undo').click();
    await row(app, 'Old news').click();
    await button(app, 'Delete').click();

    await openTab(app, 'Folders');
    await button(app, 'Trash').click();
    await row(app, 'Old news').click();
    await button(app, 'Delete').click();
    await inspectScreen(app, 'dialog');
    await expect.poll(() => ann.list('trash')).toHaveLength(1);
    await button(app, 'Delete for good').click();
    await expect(app.getByText('Nothing here')).toBeVisible();
    await expect.poll(() => ann.list('trash')).toEqual([]);
});

test('a link shows where it really leads, and nothing is requested until the user agrees', async ({
    app,
    server,
    ann,
}) => {
    const visited: string[] = [];
    await app.context().route(/elsewhere\.example/, (route) => {
        visited.push(route.request().url());
        return route.fulfill({ body: 'hello' });
    });
    await server.deliver(ann, {
        subject: 'Look',
        html: '<a href="https://bank.example@elsewhere.example/in">bank.example</a>',
    });
    await row(app, 'Look').click();
    await messageBody(app).getByRole('link').click();
    await expect(app.getByRole('dialog').getByText('elsewhere.example', { exact: true })).toBeVisible();
    await inspectScreen(app, 'link');
    expect(visited).toEqual([]);

    await button(app, 'Open').click();
    await expect.poll(() => visited[0]).toContain('elsewhere.example/in');
});

test('wide mail fits the phone, and is shown to its last line', async ({ app, server, ann }) => {
    const wide = {
        Newsletter: `<table width="100%" bgcolor="#f4efe6"><tr><td><table width="700"><tr><td><h1>Winter reading</h1>${'Six books for long evenings. '.repeat(30)}<b>The end</b></td></tr></table></td></tr></table>`,
        Figures: `<table><tr>${'<td style="white-space:nowrap">A wide column</td>'.repeat(9)}<td><b>The end</b></td></tr></table>`,
    };
    for (const [subject, html] of Object.entries(wide)) {
        await server.deliver(ann, { subject, html });
        await row(app, subject).click();
        const overflow = () =>
            messageBody(app)
                .getByText('The end')
                .evaluate((end) => {
                    const { right, bottom } = end.getBoundingClientRect();
                    return Math.max(right - innerWidth, bottom - innerHeight);
                });
        await expect.poll(overflow).toBeLessThanOrEqual(0);
        await inspectScreen(app, `wide-${subject}`);
        await button(app, 'Back').click();
    }
});

test('the text is shown whole while a picture is still on its way', async ({ app, server, ann }) => {
    await app.route('**/proxy?*', () => undefined);
    const lines = '<p>One more line</p>'.repeat(8);
    await server.deliver(ann, {
        subject: 'Slow',
        html: `<img src="https://walks.example/a.jpg">${lines}<p>The end</p>`,
    });
    await row(app, 'Slow').click();
    await expect(messageBody(app).getByText('The end')).toBeInViewport();
});

test('a message that cannot be drawn says so, and the rest of the app goes on', async ({ app, server, ann }) => {
    await app.route('**/messages/*', async (route) => {
        const response = await route.fetch();
        await route.fulfill({ json: { ...(await response.json()), bodyHtmlSanitised: null } });
    });
    await server.deliver(ann, { subject: 'Garbled', text: 'Hello' });
    await row(app, 'Garbled').click();
    await expect(app.getByText('This could not be shown')).toBeVisible();
    await inspectScreen(app, 'crashed');
    await button(app, 'Back').click();
    await expect(row(app, 'Garbled')).toBeVisible();
    await app.unrouteAll({ behavior: 'ignoreErrors' });
});

test('bodies are readable in the dark', async ({ app, server, ann }) => {
    await app.emulateMedia({ colorScheme: 'dark' });
    await server.deliver(ann, { subject: 'Plain', text: 'Plain words' });
    await server.deliver(ann, { subject: 'Inked', html: '<p style="color:#000">Black words</p>' });
    await server.deliver(ann, { subject: 'Designed', html: '<p style="background:#fff">Words on paper</p>' });

    await row(app, 'Plain').click();
    await expect(messageBody(app).getByText('Plain words')).toHaveCSS('color', 'rgb(232, 236, 239)');
    await button(app, 'Back').click();
    await row(app, 'Inked').click();
    await expect(messageBody(app).locator('#pfmail-sheet', { hasText: 'Black' })).toHaveCSS('filter', /invert/);
    await button(app, 'Back').click();
    await row(app, 'Designed').click();
    const designed = messageBody(app).locator('#pfmail-sheet', { hasText: 'paper' });
    await expect(designed).toHaveCSS('filter', /invert/);
    await button(app, 'Show original colours').click();
    await expect(designed).toHaveCSS('filter', 'none');
    await expect(messageBody(app).getByText('Words on paper')).toHaveCSS('color', 'rgb(26, 29, 33)');
});

test('older mail loads as the list is scrolled', async ({ page, server, ann }) => {
    await server.deliver(ann, { subject: 'The oldest', text: 'First of all.' });
    await server.advanceClock(1000);
    await Promise.all(
        Array.from({ length: 55 }, (_, n) => server.sendMail({ to: ann.email, subject: `Note ${n}`, text: 'Hello' })),
    );
    await signIn(page);
    await expect(button(page, /Note \d+/).first()).toBeVisible();
    await page.mouse.move(200, 400);
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(row(page, 'The oldest')).toBeInViewport({ timeout: 500 });
    }).toPass();
});

test('pulling the list down loads it again', async ({ page, server, ann }) => {
    await page.routeWebSocket(/socket\.io/, () => {});
    await signIn(page);
    const empty = page.getByText('No mail yet');
    await expect(empty).toBeVisible();
    await server.deliver(ann, { subject: 'Unannounced', text: 'Hello' });
    await expect(async () => {
        const touch = await page.context().newCDPSession(page);
        await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: 150 }] });
        for (const y of [200, 300, 400])
            await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 200, y }] });
        await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
        await expect(row(page, 'Unannounced')).toBeVisible({ timeout: 3000 });
    }).toPass();
});

test.describe('on a wide window', () => {
    test.use({ viewport: { width: 1100, height: 760 } });

    test('a message opens beside the list', async ({ app, server, ann }) => {
        await server.deliver(ann, { subject: 'Photos from Sunday', text: 'Here are the best ones.' });
        await row(app, 'Photos from Sunday').click();
        await expect(messageBody(app).getByText('Here are the best ones.')).toBeVisible();
        await expect(row(app, 'Photos from Sunday')).toBeInViewport();
        await inspectScreen(app, 'side-by-side');
        await button(app, 'Archive').click();
        await expect(app.getByText('Choose a message to read')).toBeVisible();
    });
});
