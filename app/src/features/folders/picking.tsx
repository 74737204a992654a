import { t } from 'i18next';
import { LinkRow } from '@/components/Rows';
import { ask } from '@/components/dialogs';
import { useFolderStore } from '@/stores/useFolderStore';
import type { MessageState } from '@pfmail/common/messages';
import { editFolder } from './editing';
import { STATE_ICONS } from './icons';

/** Asks for one of the states, or a folder's id, which may be a new folder's. Undefined if the user gave up. */
export async function pickList(states: MessageState[], present?: string): Promise<string | undefined> {
    const places = [
        ...states.map((state) => ({ id: state, name: t(`mail.lists.${state}`), icon: STATE_ICONS[state] })),
        ...useFolderStore.getState().items.map((folder) => ({ ...folder, icon: 'folder-outline' as const })),
    ];
    const choice = await ask<string>('sheet', t('mail.moveTitle'), (answer) => (
        <>
            {places.map(({ id, name, icon }) => (
                <LinkRow
                    key={id}
                    icon={icon}
                    label={name}
                    endIcon={id === present ? 'checkmark' : null}
                    onPress={() => answer(id)}
                />
            ))}
            <LinkRow icon="add" label={t('folders.new')} endIcon={null} onPress={() => answer('new')} />
        </>
    ));
    return choice === 'new' ? (await editFolder())?.id : choice;
}
