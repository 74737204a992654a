import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { NoMailYet } from '@/features/addresses/components/NoMailYet';
import { FolderMessages } from '@/features/messages/components/FolderMessages';
import { useList } from '@/features/messages/hooks/useList';
import { correspondentOf } from '@/features/messages/wording';
import { NeedsYou } from '@/features/needs-you/components/NeedsYou';
import { clauses } from '@/services/formatting';
import { inboxList, type Group } from '@pfmail/common/message-lists';
import type { MessageRow } from '@pfmail/common/messages';

const ICONS: Record<Group, IconName> = {
    newsletter: 'newspaper-outline',
    notification: 'notifications-outline',
    receipt: 'receipt-outline',
};
const SENDERS_SHOWN = 3;

interface GroupSummary {
    group: Group;
    count: number;
    /** Those that are on this device. */
    rows: MessageRow[];
}

function useGroup(group: Group): GroupSummary {
    const { rows, extent } = useList(inboxList(group));
    return { group, rows, count: rows.length + (extent?.unloaded ?? 0) };
}

function GroupRow({ group, count, rows }: GroupSummary): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const name = t(`mail.groups.${group}`);
    const hasUnread = rows.some((row) => !row.isRead);
    const senders = [...new Set(rows.map(correspondentOf))].slice(0, SENDERS_SHOWN).join(', ');
    const spoken = [name, t('mail.groupSize', { count }), hasUnread && t('mail.unread'), senders];
    return (
        <Pressable
            role="button"
            aria-label={clauses(...spoken)}
            onPress={() => navigation.navigate('MessageList', { list: inboxList(group) })}
            className="flex-row items-center gap-3 px-4 py-3 active:bg-accent-tint"
        >
            <Icon name={ICONS[group]} size={22} tone="accent" />
            <View className="flex-1">
                <Text weight={hasUnread ? 'bold' : 'medium'}>{name}</Text>
                <Text size="small" tone="quiet" numberOfLines={1}>
                    {senders}
                </Text>
            </View>
            <Pill label={count.toLocaleString()} tone={hasUnread ? 'accent' : 'quiet'} />
        </Pressable>
    );
}

/** "Needs you", then a row for each group that has mail, then the rest. */
export function GroupedInbox(): ReactNode {
    const all = [useGroup('newsletter'), useGroup('notification'), useGroup('receipt')];
    const groups = all.filter(({ count }) => count > 0);
    const header = (
        <>
            <NeedsYou />
            {groups.length > 0 && (
                <View className="pb-3">
                    <Section>
                        {groups.map((summary) => (
                            <GroupRow key={summary.group} {...summary} />
                        ))}
                    </Section>
                </View>
            )}
        </>
    );
    return (
        <FolderMessages
            list={inboxList('none')}
            header={header}
            empty={groups.length > 0 ? undefined : <NoMailYet />}
        />
    );
}
