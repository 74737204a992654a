import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailFrame } from '@/components/Frames';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { formatMoment } from '@/services/formatting';
import { recipientsOf } from '@pfmail/common/sending';
import { useWaitingSends, type WaitingSend } from '../hooks/useWaitingSends';
import { undoSend } from '../sending';

function SendCard({ send: { id, draft, queuedAt, isStuck } }: { send: WaitingSend }): ReactNode {
    const { t } = useTranslation();
    const subject = draft.subject || t('mail.noSubject');
    return (
        <Card edge={isStuck ? 'warning' : 'accent'} className="gap-0.5 p-4">
            <Text weight="semibold" numberOfLines={2}>
                {subject}
            </Text>
            <Text size="detail" tone="quiet" numberOfLines={2}>
                {t('mail.toPeople', { people: recipientsOf(draft).join(', ') })}
            </Text>
            {draft.sendAt && (
                <Text size="detail" tone="quiet">
                    {t('compose.leaves', { moment: formatMoment(draft.sendAt) })}
                </Text>
            )}
            <Text size="detail" tone={isStuck ? 'warning' : 'quiet'}>
                {t(isStuck ? 'compose.outbox.stuckSince' : 'compose.outbox.waitingSince', {
                    moment: formatMoment(queuedAt),
                })}
            </Text>
            <Button
                className="mt-2.5"
                label={t('compose.cancelSend')}
                accessibilityLabel={`${t('compose.cancelSend')}, ${subject}`}
                onPress={() => undoSend(id)}
            />
        </Card>
    );
}

export function OutboxScreen(): ReactNode {
    const { t } = useTranslation();
    const sends = useWaitingSends();
    return (
        <DetailFrame title={t('compose.outbox.title')}>
            {sends.length === 0 && <EmptyState icon="paper-plane-outline" title={t('compose.outbox.empty')} />}
            {sends.map((send) => (
                <SendCard key={send.id} send={send} />
            ))}
        </DetailFrame>
    );
}
