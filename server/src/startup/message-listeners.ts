import type { MessageListener } from '@/messages/stored-message';

/** The features that follow a message's life. */
export const MESSAGE_LISTENERS: MessageListener[] = [];
