import { api, deleteOnce } from '@/services/api';
import { newId } from '@/services/ids';
import type { Page } from '@pfmail/common/api';
import type { BlockedSender } from '@pfmail/common/privacy';
import { registerStore } from './registry';
import { createSavedStore } from './savedStore';
import { defineQueuedAction, loadInto } from './useOutboxStore';

type Block = Omit<BlockedSender, 'userId'>;

interface BlockedSenderState {
    senders: Block[];
}

interface BlockedSenderActions {
    load: () => Promise<void>;
    block: (address: string) => void;
    unblock: (sender: Block) => void;
}

export const useBlockedSenderStore = createSavedStore<BlockedSenderState & BlockedSenderActions>(
    'blocked-senders',
    (set) => ({
        senders: [],
        load: () =>
            loadInto<Page<Block>>('blocked-senders', '/blocked-senders', ({ items }) => set({ senders: items })),
        block: (address) => queueBlock({ id: newId(), address: address.toLowerCase() }),
        unblock: (sender) => queueUnblock(sender),
    }),
);
registerStore(useBlockedSenderStore, {
    topics: ['blocked-senders'],
    refresh: () => useBlockedSenderStore.getState().load(),
});

const otherThan = ({ address }: Block): Block[] =>
    useBlockedSenderStore.getState().senders.filter((sender) => sender.address !== address);
const show = (sender: Block): void => void useBlockedSenderStore.setState({ senders: [...otherThan(sender), sender] });
const hide = (sender: Block): void => void useBlockedSenderStore.setState({ senders: otherThan(sender) });

const queueBlock = defineQueuedAction<Block, Block>({
    name: 'block-sender',
    topics: ['blocked-senders'],
    send: async (sender) => (await api.post<Block>('/blocked-senders', sender)).data,
    apply: show,
    revert: hide,
    onSent: show,
});

const queueUnblock = defineQueuedAction<Block>({
    name: 'unblock-sender',
    topics: ['blocked-senders'],
    send: ({ id }) => deleteOnce(`/blocked-senders/${id}`),
    apply: hide,
    revert: show,
});
