import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useOpenMessage } from '@/features/messages/hooks/useOpenMessage';
import { useReminderStore } from '@/stores/useReminderStore';
import type { Day } from '@pfmail/common/api';
import type { Reminder } from '@pfmail/common/reminders';
import { detailOf } from '../wording';

/** Stays on every device until it is opened or dismissed on one. */
export function FiredReminder({ reminder, today }: { reminder: Reminder; today: Day }): ReactNode {
    const { t } = useTranslation();
    const openMessage = useOpenMessage();
    const markSeen = useReminderStore((store) => store.markSeen);
    const { title, messageId } = reminder;
    const open = (): void => {
        markSeen(reminder);
        openMessage(messageId);
    };
    return (
        <View role="status" className="mb-3 flex-row items-center rounded-xl bg-accent-tint pr-1">
            <Pressable
                role="button"
                onPress={open}
                className="flex-1 flex-row items-center gap-2.5 py-2.5 pl-4 active:opacity-60"
            >
                <Icon name="alarm" tone="accent" />
                <View className="flex-1">
                    <Text size="detail" weight="semibold" numberOfLines={2}>
                        {t('reminders.named', { title })}
                    </Text>
                    <Text size="small">{detailOf(reminder, today)}</Text>
                </View>
            </Pressable>
            <IconButton
                icon="close"
                size={20}
                label={t('reminders.dismissFor', { title })}
                onPress={() => markSeen(reminder)}
            />
        </View>
    );
}
