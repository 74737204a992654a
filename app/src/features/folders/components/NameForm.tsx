import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { isNameTaken, MAX_NAME_LENGTH, type Named } from '@pfmail/common/record-names';

interface NameFormProps {
    item: Named;
    /** All of its kind, whose names it may not take. */
    among: Named[];
    onSave: (name: string) => void;
}

/** Names a folder or a label, in a sheet. Any other fields go under the name. */
export function NameForm({ item, among, onSave, children }: PropsWithChildren<NameFormProps>): ReactNode {
    const { t } = useTranslation();
    const [name, setName] = useState(item.name);
    const isTaken = isNameTaken({ id: item.id, name }, among);
    const canSave = name.trim() !== '' && !isTaken;
    const save = (): void => {
        if (canSave) onSave(name.trim());
    };
    return (
        <View className="gap-4 px-4 pb-2">
            <TextField
                label={t('folders.name')}
                error={isTaken ? t('folders.nameTaken') : null}
                autoFocus
                maxLength={MAX_NAME_LENGTH}
                enterKeyHint="done"
                value={name}
                onChangeText={setName}
                onSubmitEditing={save}
            />
            {children}
            <Button variant="filled" label={t('common.save')} disabled={!canSave} onPress={save} />
        </View>
    );
}
