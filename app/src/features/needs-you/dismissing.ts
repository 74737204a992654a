import { t } from 'i18next';
import { useActionItemStore } from '@/stores/useActionItemStore';
import { showToast } from '@/stores/useFeedbackStore';
import type { ActionItem, Dismissal } from '@pfmail/common/action-items';

export function dismissalText(item: ActionItem, dismissal: Dismissal): string {
    if (item.kind === 'invitation') return t('needsYou.invitation.removed');
    if (item.kind === 'parcel') return t('needsYou.parcel.markedReceived');
    if (dismissal === 'removed') return t('needsYou.bill.removed');
    return t(item.isCollected ? 'needsYou.bill.markedSeen' : 'needsYou.bill.markedPaid');
}

export function putBack(item: ActionItem): void {
    useActionItemStore.getState().change(item, { dismissal: null });
}

export function dismiss(item: ActionItem, dismissal: Dismissal): void {
    useActionItemStore.getState().change(item, { dismissal });
    showToast({
        text: dismissalText(item, dismissal),
        action: { label: t('common.undo'), onPress: () => putBack({ ...item, dismissal }) },
    });
}
