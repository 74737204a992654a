import { useTranslation } from 'react-i18next';
import { useFolderStore } from '@/stores/useFolderStore';
import { useLabelStore } from '@/stores/useLabelStore';
import { GROUPS, inboxList, labelList } from '@pfmail/common/message-lists';
import { MESSAGE_STATES } from '@pfmail/common/messages';

/** Undefined for a folder or label that is not known on this device. */
export function useListTitle(list: string): string | undefined {
    const { t } = useTranslation();
    const folder = useFolderStore(({ items }) => items.find(({ id }) => id === list));
    const label = useLabelStore(({ items }) => items.find(({ id }) => labelList(id) === list));
    const state = MESSAGE_STATES.find((name) => name === list);
    const group = GROUPS.find((name) => inboxList(name) === list);
    if (state) return t(`mail.lists.${state}`);
    return group ? t(`mail.groups.${group}`) : (folder ?? label)?.name;
}
