import type { Page } from '@playwright/test';
import { field } from './support/compose';
import { button, expect, inspectScreen, openTab, row, signIn, test } from './support/fixtures';

const CHECKS = '**/addresses/check*';

/** The live region, so whatever is found here is also what a screen reader hears. */
const status = (page: Page, text: string) => page.getByRole('status').filter({ hasText: text });
const offers = (page: Page) => button(page, /^Use \S+@/);

async function claim(page: Page) {
    await button(page, 'Claim').click();
    await button(page, 'Claim it').click();
}

test('the picker says what is free, taken and not allowed, and offers a way on', async ({ page, server }) => {
    await server.newUser('ann.lee');
    await signIn(page);
    await expect(offers(page)).toHaveCount(3);
    await field(page, 'Your name').fill('Ann Lee');
    await expect(offers(page)).toContainText(['lee.ann@mail.test', 'a.lee@mail.test', 'hello.ann@mail.test']);
    await expect(button(page, 'Claim')).toBeDisabled();
    await inspectScreen(page, 'address-untouched');

    const address = field(page, 'Address');
    await address.fill(' Ann-Lee@mail.test');
    await expect(address).toHaveValue('ann-lee');
    await expect(status(page, 'That address is taken. These are free:')).toBeVisible();
    await inspectScreen(page, 'address-taken');

    await address.fill('supp0rt');
    await expect(status(page, 'That name is reserved.')).toBeVisible();
    await expect(button(page, 'Claim')).toBeDisabled();

    await address.fill('zoë');
    await expect(status(page, 'Use only a–z, 0–9, dots and hyphens.')).toBeVisible();
    await inspectScreen(page, 'address-not-allowed');
    await button(page, 'Use zoe@mail.test').click();
    await expect(status(page, 'zoe@mail.test is free.')).toBeVisible();

    await field(page, 'Signature').fill('Ann\n07700 900123');
    await expect(page.getByText('How your mail will look')).toBeVisible();
    await inspectScreen(page, 'address-free');

    const longest = 'wilhelmina.montgomery-whitmore';
    await address.fill(longest);
    await expect(page.getByText(`${longest}@mail.test`, { exact: true }).first()).toBeInViewport({ ratio: 1 });
    await expect(status(page, 'is free.')).toBeVisible();
    await inspectScreen(page, 'address-long');
});

test('a slow answer never overwrites a newer one, and rules need no network', async ({ page, server }) => {
    await server.newUser('tom');
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    const slowCheck = (url: URL) => url.searchParams.get('local') === 'tom';
    const answered = new Promise((resolve) =>
        page.route(slowCheck, (route) => held.then(() => route.continue()).finally(() => resolve(null))),
    );
    await signIn(page);

    const address = field(page, 'Address');
    await Promise.all([page.waitForRequest((request) => slowCheck(new URL(request.url()))), address.fill('tom')]);
    await expect(status(page, 'Checking…')).toBeVisible();
    await inspectScreen(page, 'address-checking');
    await address.fill('tom.okafor');
    await expect(status(page, 'tom.okafor@mail.test is free.')).toBeVisible();
    release();
    await answered;
    await expect(status(page, 'tom.okafor@mail.test is free.')).toBeVisible();

    await page.route(CHECKS, (route) => route.abort());
    await address.fill('tom..o');
    await expect(status(page, 'Use one dot or hyphen at a time.')).toBeVisible();
    await page.route(CHECKS, (route) => route.fulfill({ status: 500 }));
    await address.fill('tom.o');
    await expect(status(page, 'Could not check.')).toBeVisible();
    await inspectScreen(page, 'address-unknown');
});

test('whoever loses a race keeps their form, and gets suggestions', async ({ page, server }) => {
    await signIn(page);
    await field(page, 'Your name').fill('Ann Lee');
    await field(page, 'Signature').fill('Ann');
    await field(page, 'Address').fill('ann.lee');
    await button(page, 'Claim').click();
    await expect(page.getByRole('dialog')).toContainText('ann.lee@mail.test');
    await inspectScreen(page, 'address-confirm');
    await server.newUser('annlee');
    await button(page, 'Claim it').click();

    await expect(status(page, 'That address is taken. These are free:')).toBeVisible();
    await inspectScreen(page, 'address-lost-race');
    await button(page, 'Use a.lee@mail.test').click();
    await claim(page);

    await expect(page.getByText('No mail yet')).toBeVisible();
    const { items } = await (await server.signIn()).get('/addresses');
    expect(items).toMatchObject([{ email: 'a.lee@mail.test', displayName: 'Ann Lee', signature: 'Ann' }]);
});

test('Settings adds an address, makes it the default and turns the old one off', async ({ app, server, ann }) => {
    await openTab(app, 'Settings');
    await button(app, /^Addresses and signatures/).click();
    await button(app, 'Add an address').click();
    await field(app, 'Address').fill('annlee');
    await expect(status(app, 'That address is already yours.')).toBeVisible();
    await field(app, 'Address').fill('ann.work');
    await inspectScreen(app, 'address-add');
    await claim(app);

    await button(app, 'ann.work@mail.test, Ann Lee').click();
    await inspectScreen(app, 'address-edit');
    await button(app, /^Make this the default/).click();
    await expect(app.getByRole('switch', { name: 'Receive mail' })).toBeHidden();
    await field(app, 'Signature').fill('Dr A. Lee');
    await inspectScreen(app, 'address-default');
    await button(app, 'Save').click();

    await button(app, 'ann.lee@mail.test, Ann Lee').click();
    await app.getByRole('switch', { name: 'Receive mail' }).click();
    await button(app, 'Back').click();
    await expect(button(app, 'ann.lee@mail.test, Ann Lee, Off')).toBeVisible();
    await inspectScreen(app, 'addresses');
    await expect
        .poll(async () => (await ann.get('/addresses')).items)
        .toMatchObject([{ disabled: true }, { isDefault: true, signature: 'Dr A. Lee' }]);

    await server.deliver(ann, { to: 'annwork+news@mail.test', subject: 'Agenda', text: 'For Monday.' });
    await button(app, 'Back').click();
    await openTab(app, 'Inbox');
    await row(app, 'Agenda').click();
    await expect(app.getByText('Came to ann.work@mail.test')).toBeVisible();
    await inspectScreen(app, 'address-on-message');
});
