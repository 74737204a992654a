import type { Routes } from '../requests';
import { accountRoutes } from './account';
import { addressRoutes } from './addresses';
import { attachmentRoutes } from './attachments';
import { companionRoutes } from './companions';
import { healthRoutes } from './health';
import { messageRoutes } from './messages';
import { signInRoutes } from './sign-in';

/** These need no session. One that serves anything of a mailbox does so only for a URL that we signed. */
export const PUBLIC_ROUTES: Routes[] = [
    healthRoutes,
    // The app calls these before it has a session.
    signInRoutes,
];

export const MAILBOX_ROUTES: Routes[] = [
    accountRoutes,
    addressRoutes,
    attachmentRoutes,
    companionRoutes,
    messageRoutes,
];
