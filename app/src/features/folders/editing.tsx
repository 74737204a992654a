import { t } from 'i18next';
import { ask, confirm } from '@/components/dialogs';
import { newId } from '@/services/ids';
import { useFolderStore, type SavedFolder } from '@/stores/useFolderStore';
import { useMessageStore } from '@/stores/useMessageStore';
import { NameForm } from './components/NameForm';

/** Asks for a name and saves it. Without a folder it makes one. Undefined if the user gave up. */
export async function editFolder(folder?: SavedFolder): Promise<SavedFolder | undefined> {
    const { items, save } = useFolderStore.getState();
    const before = folder ?? { id: newId(), name: '' };
    const edited = await ask<SavedFolder>('sheet', t(folder ? 'folders.renameTitle' : 'folders.new'), (answer) => (
        <NameForm item={before} among={items} onSave={(name) => answer({ ...before, name })} />
    ));
    if (edited) save(edited);
    return edited;
}

export async function deleteFolder(folder: SavedFolder): Promise<void> {
    const isConfirmed = await confirm({
        title: t('folders.deleteTitle', { name: folder.name }),
        detail: t('folders.deleteDetail'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
    });
    if (!isConfirmed) return;
    useFolderStore.getState().remove(folder);
    const { rows, putRows } = useMessageStore.getState();
    putRows(Object.values(rows).flatMap((row) => (row.folderId === folder.id ? { ...row, folderId: null } : [])));
}
