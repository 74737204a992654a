import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ButtonRow';
import { describeError } from '@/services/api';
import { useActionItemStore } from '@/stores/useActionItemStore';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { dismissNoticesAbout, showNotice, showToast } from '@/stores/useFeedbackStore';
import { RSVPS, type Invitation, type Rsvp } from '@pfmail/common/action-items';

/** Yes, Maybe and No. The card stays until the server has the answer, so that none is thought sent that was not. */
export function Answers({ item }: { item: Invitation }): ReactNode {
    const { t } = useTranslation();
    const [sending, setSending] = useState<Rsvp>();

    async function answer(rsvp: Rsvp): Promise<void> {
        const fail = (text: string): void =>
            showNotice({
                about: item.id,
                tone: 'error',
                title: t('needsYou.invitation.notSent'),
                text,
                action: { label: t('common.retry'), onPress: () => answer(rsvp) },
            });
        // An earlier failure's "Try again" would send the earlier answer.
        dismissNoticesAbout(item.id);
        if (!useConnectionStore.getState().isOnline) return fail(t('needsYou.invitation.needsConnection'));
        setSending(rsvp);
        try {
            await useActionItemStore.getState().answer(item.id, rsvp);
            showToast({ text: t(`needsYou.invitation.told.${rsvp}`, { name: item.organiserName ?? item.organiser }) });
        } catch (error) {
            fail(describeError(error));
        }
        setSending(undefined);
    }

    const buttons = RSVPS.map((rsvp) => ({
        label: t(`needsYou.invitation.answers.${rsvp}`),
        isSelected: item.rsvp && item.rsvp === rsvp,
        isBusy: sending === rsvp,
        disabled: sending !== undefined && sending !== rsvp,
        onPress: () => item.rsvp === rsvp || answer(rsvp),
    }));
    return <ButtonRow buttons={buttons} />;
}
