import { t } from 'i18next';
import { pickLabel } from '@/features/labels/picking';
import { useLabelStore } from '@/stores/useLabelStore';
import type { MessageRow } from '@pfmail/common/messages';
import { changeWithUndo } from './moving';

/** Asks for a label, and adds it to the message or takes it off. */
export async function toggleLabel(message: MessageRow): Promise<void> {
    const label = await pickLabel(message.labelIds);
    if (!label) return;
    // A cached row may still name a deleted label, which the server would refuse.
    const before = useLabelStore.getState().items.flatMap(({ id }) => (message.labelIds.includes(id) ? id : []));
    const isAdded = !before.includes(label.id);
    const labelIds = isAdded ? [...before, label.id] : before.filter((id) => id !== label.id);
    const text = t(isAdded ? 'labels.added' : 'labels.removed', { name: label.name });
    changeWithUndo(message, { labelIds }, text, { labelIds: before });
}
