import type { Routes } from '../requests';
import { acceptUploads } from '../uploads';
import { accountRoutes } from './account';
import { actionItemRoutes } from './action-items';
import { addressRoutes } from './addresses';
import { assistantRoutes } from './assistant';
import { attachmentRoutes } from './attachments';
import { blockedSenderRoutes } from './blocked-senders';
import { bookingRoutes } from './bookings';
import { companionRoutes } from './companions';
import { exportFileRoutes, exportRoutes } from './exports';
import { healthRoutes } from './health';
import { messageRoutes } from './messages';
import { organisingRoutes } from './organising';
import { pictureRoutes, proxyRoutes } from './pictures';
import { reminderRoutes } from './reminders';
import { searchRoutes } from './search';
import { sendingRoutes } from './sending';
import { signInRoutes } from './sign-in';
import { unsubscribeRoutes } from './unsubscribe';
import { vacationRoutes } from './vacation';

/** These need no session. One that serves anything of a mailbox does so only for a URL that we signed. */
export const PUBLIC_ROUTES: Routes[] = [
    exportFileRoutes,
    healthRoutes,
    proxyRoutes,
    // The app calls these before it has a session.
    signInRoutes,
];

export const MAILBOX_ROUTES: Routes[] = [
    acceptUploads,
    accountRoutes,
    addressRoutes,
    assistantRoutes,
    attachmentRoutes,
    blockedSenderRoutes,
    bookingRoutes,
    companionRoutes,
    organisingRoutes,
    exportRoutes,
    messageRoutes,
    searchRoutes,
    sendingRoutes,
    pictureRoutes,
    unsubscribeRoutes,
    vacationRoutes,
    actionItemRoutes,
    reminderRoutes,
];
