import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatListDay } from '@/services/formatting';
import type { MessageRow } from '@pfmail/common/messages';
import { ReadingPaneContext, useOpenMessage } from '../hooks/useOpenMessage';
import { correspondentOf, subjectOf } from '../wording';

export function MessageListRow({ row }: { row: MessageRow }): ReactNode {
    const { t } = useTranslation();
    const open = useOpenMessage();
    const isShown = useContext(ReadingPaneContext)?.shownId === row.id;
    const [who, subject, day] = [correspondentOf(row), subjectOf(row), formatListDay(row.receivedAt)];
    const spoken = [
        !row.isRead && t('mail.unread'),
        who,
        subject,
        day,
        row.isStarred && t('mail.starred'),
        row.hasAttachments && t('mail.hasAttachments'),
        row.snippet,
    ];
    return (
        <Pressable
            role="button"
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={() => open(row.id)}
            className={`gap-px px-4 py-3 active:bg-accent-tint ${isShown ? 'bg-accent-tint' : 'bg-surface'}`}
        >
            <View className="flex-row items-center gap-1.5">
                {!row.isRead && <View className="h-2.5 w-2.5 rounded-full bg-accent-fill" />}
                <Text weight={row.isRead ? 'medium' : 'bold'} numberOfLines={1} className="flex-1">
                    {who}
                </Text>
                {row.hasAttachments && <Icon name="attach" size={16} tone="quiet" />}
                {row.isStarred && <Icon name="star" size={14} tone="warning" />}
                <Text size="small" tone="quiet">
                    {day}
                </Text>
            </View>
            <Text size="detail" weight={row.isRead ? 'regular' : 'semibold'} numberOfLines={1}>
                {subject}
            </Text>
            {row.snippet !== '' && (
                <Text size="small" tone="quiet" numberOfLines={1}>
                    {row.snippet}
                </Text>
            )}
        </Pressable>
    );
}
