import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/Banner';
import { confirm } from '@/components/dialogs';
import { moveTo } from '@/features/messages/moving';
import { useTask } from '@/hooks/useTask';
import { api } from '@/services/api';
import { useMessageStore } from '@/stores/useMessageStore';
import type { Message } from '@pfmail/common/messages';
import type { Unsubscribe } from '@pfmail/common/privacy';

async function askServer(id: string, deed: 'pictures' | 'unsubscribe'): Promise<void> {
    await api.post(`/messages/${id}/${deed}`, {});
    await useMessageStore.getState().download(id);
}

function UnsubscribeBar({ id, method, webUrl, mailTo, isDone }: Unsubscribe & { id: string }): ReactNode {
    const { t } = useTranslation();
    const { run, isBusy, error } = useTask();
    if (isDone) return <Banner tone="success" text={t('privacy.unsubscribed')} />;

    const visit = async (): Promise<void> => {
        if (!webUrl) return;
        const title = t('privacy.visitTitle', { host: new URL(webUrl).hostname });
        if (await confirm({ title, detail: t('privacy.visitDetail'), confirmLabel: t('privacy.visit') }))
            await Linking.openURL(webUrl);
    };
    const write = async (): Promise<void> => {
        const detail = t('privacy.writeTo', { address: mailTo ?? '' });
        if (await confirm({ title: t('privacy.writeTitle'), detail, confirmLabel: t('privacy.unsubscribe') }))
            await askServer(id, 'unsubscribe');
    };
    const send = { web: visit, mail: write, 'one-click': () => askServer(id, 'unsubscribe') }[method];
    const action =
        error && webUrl
            ? { label: t('privacy.visit'), onPress: () => run(visit) }
            : { label: t('privacy.unsubscribe'), isBusy, onPress: () => run(send) };
    return (
        <Banner
            tone={error ? 'error' : 'quiet'}
            icon="newspaper-outline"
            text={error ?? t('privacy.fromList')}
            action={action}
        />
    );
}

function MissingPictures({ id, count }: { id: string; count: number }): ReactNode {
    const { t } = useTranslation();
    const { run, isBusy, error } = useTask();
    const action = { label: t('privacy.load'), isBusy, onPress: () => run(() => askServer(id, 'pictures')) };
    return (
        <Banner
            tone={error ? 'error' : 'quiet'}
            icon="image-outline"
            text={error ?? t('privacy.picturesMissing', { count })}
            action={action}
        />
    );
}

/** In Junk, only the reason: nothing there invites an answer to the sender. */
export function PrivacyBanners({ message }: { message: Message }): ReactNode {
    const { t } = useTranslation();
    const { id, state, junkReason, unsubscribe, picturesMissing } = message;
    if (state === 'junk') {
        return (
            <Banner
                tone={junkReason ? 'error' : 'warning'}
                title={junkReason ? t('privacy.likelyScam') : undefined}
                text={junkReason ?? t('privacy.inJunk')}
                action={{ label: t('privacy.notJunk'), onPress: () => moveTo(message, 'inbox') }}
            />
        );
    }
    return (
        <>
            {unsubscribe && <UnsubscribeBar key={`unsubscribe ${id}`} id={id} {...unsubscribe} />}
            {picturesMissing > 0 && <MissingPictures key={id} id={id} count={picturesMissing} />}
        </>
    );
}
