import { junkListener } from '@/junk/sorting';
import type { MessageListener } from '@/messages/stored-message';
import { pictureListener } from '@/pictures/stored-pictures';
import { unsubscribeListener } from '@/unsubscribe/unsubscribe';

/** The features that follow a message's life. */
export const MESSAGE_LISTENERS: MessageListener[] = [junkListener, pictureListener, unsubscribeListener];
