import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListFrame } from '@/components/Frames';
import { EmptyState } from '@/components/States';
import { STATE_ICONS } from '@/features/folders/icons';
import type { ScreenProps } from '@/routes';
import { scopeOf } from '@pfmail/common/message-lists';
import { MESSAGE_STATES } from '@pfmail/common/messages';
import { FolderMessages } from '../components/FolderMessages';
import { WithReadingPane } from '../components/WithReadingPane';
import { useListTitle } from '../hooks/useListTitle';

function EmptyList({ list }: { list: string }): ReactNode {
    const { t } = useTranslation();
    const title = t('mail.emptyList');
    const scope = scopeOf(list);
    if ('labelId' in scope) {
        return <EmptyState icon="pricetag-outline" title={title} detail={t('mail.emptyLists.label')} />;
    }
    const state = MESSAGE_STATES.find((name) => name === scope.place);
    const icon = state ? STATE_ICONS[state] : 'folder-outline';
    return <EmptyState icon={icon} title={title} detail={t(`mail.emptyLists.${state ?? 'folder'}`)} />;
}

export function MessageListScreen({ route: { params } }: ScreenProps<'MessageList'>): ReactNode {
    const title = useListTitle(params.list);
    return (
        <WithReadingPane>
            <ListFrame title={title}>
                <FolderMessages list={params.list} empty={<EmptyList list={params.list} />} />
            </ListFrame>
        </WithReadingPane>
    );
}
