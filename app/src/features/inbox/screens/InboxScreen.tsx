import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '@/components/CopyButton';
import { ListFrame } from '@/components/Frames';
import { EmptyState } from '@/components/States';
import { FolderMessages } from '@/features/messages/components/FolderMessages';
import { WithReadingPane } from '@/features/messages/components/WithReadingPane';
import { useDefaultAddress } from '@/stores/useAddressStore';

function NoMailYet(): ReactNode {
    const { t } = useTranslation();
    const address = useDefaultAddress()?.email;
    return (
        <EmptyState
            icon="mail-outline"
            title={t('mail.noMail')}
            detail={address && t('mail.noMailDetail', { address })}
            action={address ? { label: t('mail.copyAddress'), onPress: () => copyText(address) } : undefined}
        />
    );
}

export function InboxScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <WithReadingPane>
            <ListFrame exit="none" title={t('mail.tabs.inbox')}>
                <FolderMessages list="inbox" empty={<NoMailYet />} />
            </ListFrame>
        </WithReadingPane>
    );
}
