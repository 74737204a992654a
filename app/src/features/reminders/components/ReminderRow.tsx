import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { LinkRow } from '@/components/Rows';
import { useOpenMessage } from '@/features/messages/hooks/useOpenMessage';
import { formatMoment } from '@/services/formatting';
import type { Reminder } from '@pfmail/common/reminders';
import { cancelReminder } from '../reminding';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
    const { t } = useTranslation();
    const openMessage = useOpenMessage();
    const { title, fireAt, messageId } = reminder;
    return (
        <Card className="mb-2">
            <LinkRow
                icon="alarm-outline"
                label={title}
                detail={formatMoment(fireAt)}
                onPress={() => openMessage(messageId)}
                accessory={
                    <IconButton
                        icon="close"
                        size={20}
                        label={t('reminders.cancelFor', { title })}
                        onPress={() => cancelReminder(reminder)}
                    />
                }
            />
        </Card>
    );
}
