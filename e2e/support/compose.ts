import type { Page } from '@playwright/test';
import { button, openTab } from './fixtures';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** From the Inbox. It stops short of Send. */
export async function write(page: Page, to: string, subject = 'Lunch') {
    await button(page, 'Compose').click();
    await field(page, 'To').fill(to);
    await field(page, 'Subject').fill(subject);
    await field(page, 'Message').fill('Shall we say one?');
}

export async function openList(page: Page, name: 'Drafts' | 'Scheduled' | 'Sent') {
    await openTab(page, 'Folders');
    await button(page, new RegExp(`^${name}`)).click();
}
