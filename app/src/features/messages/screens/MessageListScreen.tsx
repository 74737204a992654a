import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListFrame } from '@/components/Frames';
import { EmptyState } from '@/components/States';
import type { ScreenProps } from '@/routes';
import { FolderMessages } from '../components/FolderMessages';
import { WithReadingPane } from '../components/WithReadingPane';
import { builtInTitleOf } from '../wording';

export function MessageListScreen({ route: { params } }: ScreenProps<'MessageList'>): ReactNode {
    const { t } = useTranslation();
    return (
        <WithReadingPane>
            <ListFrame title={params.title ?? builtInTitleOf(params.list)}>
                <FolderMessages
                    list={params.list}
                    empty={<EmptyState icon="file-tray-outline" title={t('mail.emptyList')} />}
                />
            </ListFrame>
        </WithReadingPane>
    );
}
