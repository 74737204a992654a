import { t } from 'i18next';
import { ChoiceRow, LinkRow } from '@/components/Rows';
import { ask } from '@/components/dialogs';
import { useLabelStore, type SavedLabel } from '@/stores/useLabelStore';
import { editLabel } from './editing';

/** Asks for one label, which may be a new one. Those in `tickedIds` are ticked. Undefined if the user gave up. */
export async function pickLabel(tickedIds: string[]): Promise<SavedLabel | undefined> {
    const choice = await ask<SavedLabel | 'new'>('sheet', t('labels.title'), (answer) => (
        <>
            {useLabelStore.getState().items.map((label) => (
                <ChoiceRow
                    key={label.id}
                    role="checkbox"
                    icon="pricetag"
                    iconColour={label.colour}
                    label={label.name}
                    value={tickedIds.includes(label.id)}
                    onChange={() => answer(label)}
                />
            ))}
            <LinkRow icon="add" label={t('labels.new')} endIcon={null} onPress={() => answer('new')} />
        </>
    ));
    return choice === 'new' ? editLabel() : choice;
}
