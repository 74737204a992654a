import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import type { IconName } from '@/components/Icon';
import { useTask } from '@/hooks/useTask';
import type { ComposeSource } from '@/routes';
import { formatMoment } from '@/services/formatting';
import { useAddressStore } from '@/stores/useAddressStore';
import type { Instant } from '@pfmail/common/api';
import type { Message } from '@pfmail/common/messages';
import { cancelSend } from '../sending';
import { replyRecipients } from '../starting';

export function MessageFooter({ message, onLeave }: { message: Message; onLeave: () => void }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const addresses = useAddressStore((store) => store.addresses);
    const { run, isBusy } = useTask();
    const { id, state, receivedAt } = message;
    const compose = (mode: ComposeSource['mode'], sendAt?: Instant): void =>
        navigation.navigate('Compose', { mode, id, sendAt });
    // Sending replaces the draft, so its view must not be left underneath.
    const edit = (sendAt?: Instant): void => {
        onLeave();
        compose('draft', sendAt);
    };

    if (state === 'scheduled') {
        // It is taken back first, so that it cannot leave while it is being changed.
        const takeBackAndEdit = async (): Promise<void> => {
            if (await cancelSend(id)) edit(receivedAt);
        };
        return (
            <>
                <Banner icon="time-outline" text={t('compose.scheduled', { moment: formatMoment(receivedAt) })} />
                <ButtonRow
                    buttons={[
                        { label: t('compose.cancelSend'), disabled: isBusy, onPress: () => run(() => cancelSend(id)) },
                        { label: t('compose.edit'), disabled: isBusy, onPress: () => run(takeBackAndEdit) },
                    ]}
                />
            </>
        );
    }
    if (state === 'draft') {
        return <Button variant="filled" icon="create-outline" label={t('compose.edit')} onPress={edit} />;
    }
    const hasOthers = replyRecipients(message, addresses).cc.length > 0;
    const answer = (mode: 'reply' | 'replyAll' | 'forward', icon?: IconName): ButtonProps => ({
        icon,
        label: t(`compose.titles.${mode}`),
        onPress: () => compose(mode),
    });
    // Three buttons have no room for icons.
    const buttons = hasOthers
        ? [answer('reply'), answer('replyAll'), answer('forward')]
        : [answer('reply', 'arrow-undo-outline'), answer('forward', 'arrow-redo-outline')];
    return <ButtonRow buttons={buttons} />;
}
