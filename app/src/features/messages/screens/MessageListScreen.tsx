import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListFrame } from '@/components/Frames';
import { EmptyState } from '@/components/States';
import type { ScreenProps } from '@/routes';
import { FolderMessages } from '../components/FolderMessages';
import { WithReadingPane } from '../components/WithReadingPane';
import { useListTitle } from '../hooks/useListTitle';

export function MessageListScreen({ route: { params } }: ScreenProps<'MessageList'>): ReactNode {
    const { t } = useTranslation();
    const title = useListTitle(params.list);
    return (
        <WithReadingPane>
            <ListFrame title={title}>
                <FolderMessages
                    list={params.list}
                    empty={<EmptyState icon="file-tray-outline" title={t('mail.emptyList')} />}
                />
            </ListFrame>
        </WithReadingPane>
    );
}
