import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Field } from '@/components/TextField';
import { NameForm } from '@/features/folders/components/NameForm';
import { useLabelStore, type SavedLabel } from '@/stores/useLabelStore';
import { LABEL_COLOURS } from '../colours';

export function LabelForm({ label, onSave }: { label: SavedLabel; onSave: (label: SavedLabel) => void }): ReactNode {
    const { t } = useTranslation();
    const labels = useLabelStore((store) => store.items);
    const [colour, setColour] = useState(label.colour);
    return (
        <NameForm item={label} among={labels} onSave={(name) => onSave({ ...label, name, colour })}>
            <Field label={t('labels.colour')}>
                <View role="radiogroup" aria-label={t('labels.colour')} className="flex-row flex-wrap gap-2">
                    {LABEL_COLOURS.map(({ name, value }) => (
                        <Pressable
                            key={name}
                            role="radio"
                            aria-label={t(`labels.colours.${name}`)}
                            aria-checked={value === colour}
                            onPress={() => setColour(value)}
                            className="h-11 w-11 p-1 active:opacity-60"
                        >
                            <View
                                className="flex-1 items-center justify-center rounded-full"
                                style={{ backgroundColor: value }}
                            >
                                {value === colour && <Icon name="checkmark" tone="on-fill" />}
                            </View>
                        </Pressable>
                    ))}
                </View>
            </Field>
        </NameForm>
    );
}
