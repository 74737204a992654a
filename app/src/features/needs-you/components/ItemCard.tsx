import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Entry } from '@/components/LeavingList';
import { useOpenMessage } from '@/features/messages/hooks/useOpenMessage';
import type { ActionItem } from '@pfmail/common/action-items';
import type { Present } from '@pfmail/common/needs-you';
import { BillCard } from './BillCard';
import type { CardProps } from './CardFrame';
import { InvitationCard } from './InvitationCard';
import { ParcelCard } from './ParcelCard';

export function ItemCard({ item, ...rest }: CardProps<ActionItem>): ReactNode {
    if (item.kind === 'invitation') return <InvitationCard item={item} {...rest} />;
    return item.kind === 'bill' ? <BillCard item={item} {...rest} /> : <ParcelCard item={item} {...rest} />;
}

function ListedCard({ item, present }: CardProps<ActionItem>): ReactNode {
    const openMessage = useOpenMessage();
    return (
        <View className="pb-2">
            <ItemCard {...{ item, present }} onOpen={() => openMessage(item.messageId)} />
        </View>
    );
}

/** `list` keeps the key apart when a card moves from one part of a screen to another. */
export function cardEntry(item: ActionItem, present: Present, list = ''): Entry {
    return { key: `${list} ${item.id}`, content: <ListedCard {...{ item, present }} /> };
}
