import type { ActionItemFacts } from './action-item-facts';

export type ActionItemStatus = 'open' | 'answered' | 'reminded' | 'dismissed' | 'expired';

export type ActionItem = ActionItemFacts & {
    id: string;
    /** The newest message about it. */
    messageId: string;
    status: ActionItemStatus;
};
