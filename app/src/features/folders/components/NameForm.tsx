import { type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortForm } from '@/components/ShortForm';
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
    return (
        <ShortForm
            label={t('folders.name')}
            submitLabel={t('common.save')}
            maxLength={MAX_NAME_LENGTH}
            initial={item.name}
            problemWith={(name) => (isNameTaken({ id: item.id, name }, among) ? t('folders.nameTaken') : undefined)}
            onAnswer={onSave}
        >
            {children}
        </ShortForm>
    );
}
