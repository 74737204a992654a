import { noteFailedReply } from '@/action-items/answering';
import { actionItemListener } from '@/action-items/intake';
import { bookingListener } from '@/bookings/intake';
import { junkListener } from '@/junk/sorting';
import type { MessageListener } from '@/messages/stored-message';
import { filingListener } from '@/organising/filing';
import { snoozeListener } from '@/organising/snoozing';
import { bounceListener } from '@/outbound/failures';
import { pictureListener } from '@/pictures/stored-pictures';
import { reminderListener } from '@/reminders/reminders';
import { searchListener } from '@/search/indexing';
import { unsubscribeListener } from '@/unsubscribe/unsubscribe';

/** The features that follow a message's life. */
export const MESSAGE_LISTENERS: MessageListener[] = [
    filingListener,
    snoozeListener,
    { onSendFailed: noteFailedReply },
    bounceListener,
    junkListener,
    pictureListener,
    unsubscribeListener,
    actionItemListener,
    bookingListener,
    reminderListener,
    searchListener,
];
