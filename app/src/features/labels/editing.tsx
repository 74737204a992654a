import { t } from 'i18next';
import { ask, confirm } from '@/components/dialogs';
import { newId } from '@/services/ids';
import { useLabelStore, type SavedLabel } from '@/stores/useLabelStore';
import { freshColour } from './colours';
import { LabelForm } from './components/LabelForm';

/** Asks for a name and a colour, and saves them. Without a label it makes one. Undefined if the user gave up. */
export async function editLabel(label?: SavedLabel): Promise<SavedLabel | undefined> {
    const { items, save } = useLabelStore.getState();
    const before = label ?? { id: newId(), name: '', colour: freshColour(items) };
    const edited = await ask<SavedLabel>('sheet', t(label ? 'labels.editTitle' : 'labels.new'), (answer) => (
        <LabelForm label={before} onSave={answer} />
    ));
    if (edited) save(edited);
    return edited;
}

export async function deleteLabel(label: SavedLabel): Promise<void> {
    const isConfirmed = await confirm({
        title: t('labels.deleteTitle', { name: label.name }),
        detail: t('labels.deleteDetail'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
    });
    if (isConfirmed) useLabelStore.getState().remove(label);
}
