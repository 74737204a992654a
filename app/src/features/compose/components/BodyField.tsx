import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/TextField';

export function BodyField({ text, onChange }: { text: string; onChange: (text: string) => void }): ReactNode {
    const { t } = useTranslation();
    return <TextField multiline className="h-56" label={t('compose.body')} value={text} onChangeText={onChange} />;
}
