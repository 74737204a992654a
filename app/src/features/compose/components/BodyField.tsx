import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/TextField';
import { Assistant } from '@/features/assistant/components/Assistant';
import { useSettings } from '@/stores/useAccountStore';
import type { TextRange } from '@pfmail/common/assistant';

export function BodyField({ text, onChange }: { text: string; onChange: (text: string) => void }): ReactNode {
    const { t } = useTranslation();
    const { assistantEnabled } = useSettings();
    // A selection holds only for the text that it was made in.
    const [selected, setSelected] = useState<{ text: string; range: TextRange } | null>(null);
    return (
        <>
            <TextField
                multiline
                className="h-56"
                label={t('compose.body')}
                value={text}
                onChangeText={onChange}
                onSelectionChange={({ nativeEvent: { selection: range } }) =>
                    setSelected(range.start < range.end ? { text, range } : null)
                }
            />
            {assistantEnabled && (
                <Assistant
                    text={text}
                    selection={selected?.text === text ? selected.range : null}
                    onChange={onChange}
                />
            )}
        </>
    );
}
