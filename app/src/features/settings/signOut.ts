import { t } from 'i18next';
import { confirm } from '@/components/dialogs';
import { saveDrafts } from '@/stores/useDraftStore';
import { flushOutbox, useOutboxStore } from '@/stores/useOutboxStore';
import { useSessionStore } from '@/stores/useSessionStore';

/** Sends what is queued, or asks before dropping it. */
export async function signOut(): Promise<void> {
    saveDrafts();
    await flushOutbox();
    const count = useOutboxStore.getState().calls.length;
    const mayGo =
        count === 0 ||
        (await confirm({
            title: t('settings.unsentTitle', { count }),
            detail: t('settings.unsentDetail'),
            confirmLabel: t('settings.signOutAnyway'),
            isDestructive: true,
        }));
    if (mayGo) await useSessionStore.getState().signOut();
}
