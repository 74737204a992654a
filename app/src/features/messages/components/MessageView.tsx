import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { DetailFrame } from '@/components/Frames';
import { Icon } from '@/components/Icon';
import { ErrorState, LoadingState } from '@/components/States';
import { Text } from '@/components/Text';
import { BookingCards } from '@/features/bookings/components/BookingCards';
import { MessageFooter } from '@/features/compose/components/MessageFooter';
import { MessageCards } from '@/features/needs-you/components/MessageCards';
import { PrivacyBanners } from '@/features/privacy/components/PrivacyBanners';
import { useTask } from '@/hooks/useTask';
import { useMessage, useMessageStore } from '@/stores/useMessageStore';
import type { Message } from '@pfmail/common/messages';
import { Attachments } from './Attachments';
import { MessageActions } from './MessageActions';
import { MessageBody } from './MessageBody';
import { MessageHeading } from './MessageHeading';

/** Everything under the heading, from the top down: cards and banners come first. */
function MessageContent({ message }: { message: Message }): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            {message.sendFailures?.map(({ recipient, reason }) => (
                <Banner
                    key={recipient}
                    tone="error"
                    title={t(message.isOutgoing ? 'mail.notDelivered' : 'mail.notForwarded', { recipient })}
                    text={reason}
                />
            ))}
            <PrivacyBanners message={message} />
            <BookingCards message={message} />
            <MessageCards message={message} />
            {message.trackersRemoved > 0 && (
                <View className="flex-row items-center gap-2 px-0.5">
                    <Icon name="shield-checkmark" size={16} tone="success" />
                    <Text size="small" tone="quiet">
                        {t('mail.trackersRemoved', { count: message.trackersRemoved })}
                    </Text>
                </View>
            )}
            <MessageBody message={message} />
            <Attachments attachments={message.attachments} />
        </>
    );
}

interface MessageViewProps {
    id: string;
    /** It sits beside a list, and not over it. */
    isPane?: boolean;
    /** Called once the message has been put away. */
    onLeave: () => void;
}

export function MessageView({ id, isPane, onLeave }: MessageViewProps): ReactNode {
    const row = useMessageStore((store) => store.rows[id]);
    const message = useMessage(id);
    const { run, error } = useTask();

    const load = useCallback(() => void run(() => useMessageStore.getState().open(id)), [run, id]);
    useEffect(load, [load]);

    const isShown = message !== undefined;
    useEffect(() => {
        const { rows, change } = useMessageStore.getState();
        if (isShown && rows[id]?.isRead === false) change(id, { isRead: true });
    }, [isShown, id]);

    const unloaded = error ? <ErrorState text={error} onRetry={load} /> : <LoadingState />;
    return (
        <DetailFrame
            exit={isPane ? 'none' : 'back'}
            hidesBanners={isPane}
            footer={message && <MessageFooter message={message} onLeave={onLeave} />}
            actions={row && <MessageActions row={row} message={message} onLeave={onLeave} />}
        >
            {row && <MessageHeading row={row} message={message} />}
            {message ? <MessageContent message={message} /> : unloaded}
        </DetailFrame>
    );
}
