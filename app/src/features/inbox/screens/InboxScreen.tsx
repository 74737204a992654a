import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListFrame } from '@/components/Frames';
import { NoMailYet } from '@/features/addresses/components/NoMailYet';
import { ComposeButton } from '@/features/compose/components/ComposeButton';
import { OutboxBanner } from '@/features/compose/components/OutboxBanner';
import { FolderMessages } from '@/features/messages/components/FolderMessages';
import { WithReadingPane } from '@/features/messages/components/WithReadingPane';
import { NeedsYou } from '@/features/needs-you/components/NeedsYou';
import { useSettings } from '@/stores/useAccountStore';
import { GroupedInbox } from '../components/GroupedInbox';

export function InboxScreen(): ReactNode {
    const { t } = useTranslation();
    const { groupCategories } = useSettings();
    return (
        <WithReadingPane>
            <ListFrame exit="none" title={t('mail.tabs.inbox')} actions={<ComposeButton />}>
                <OutboxBanner />
                {groupCategories ? (
                    <GroupedInbox />
                ) : (
                    <FolderMessages list="inbox" header={<NeedsYou />} empty={<NoMailYet />} />
                )}
            </ListFrame>
        </WithReadingPane>
    );
}
