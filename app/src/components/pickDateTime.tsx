import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoment } from '@/services/formatting';
import { Button } from './Button';
import { DateTimeInput } from './DateTimeInput';
import { LinkRow } from './Rows';
import { Field } from './TextField';
import { ask } from './dialogs';

interface DateTimeQuestion {
    title: string;
    confirmLabel: string;
    initial: Date;
    /** Usual choices, each taken with one tap. */
    presets?: { label: string; value: Date }[];
    earliest?: Date;
    latest?: Date;
}

function DateTimeChooser(props: DateTimeQuestion & { onAnswer: (value: Date) => void }): ReactNode {
    const { confirmLabel, initial, presets = [], earliest, latest, onAnswer } = props;
    const { t } = useTranslation();
    const [value, setValue] = useState(initial);
    const error =
        (earliest && value < earliest && t('common.tooEarly', { moment: formatMoment(earliest) })) ||
        (latest && value > latest && t('common.tooLate', { moment: formatMoment(latest) })) ||
        null;
    return (
        <>
            {presets.map((preset) => (
                <LinkRow
                    key={preset.label}
                    label={preset.label}
                    value={formatMoment(preset.value)}
                    endIcon={null}
                    onPress={() => onAnswer(preset.value)}
                />
            ))}
            <View className="gap-4 px-4 py-2">
                <Field label={t('common.dateAndTime')} error={error}>
                    <DateTimeInput label={t('common.dateAndTime')} value={value} onChange={setValue} />
                </Field>
                <Button
                    variant="filled"
                    label={confirmLabel}
                    disabled={error !== null}
                    onPress={() => onAnswer(value)}
                />
            </View>
        </>
    );
}

/** Asks for a moment in a sheet. Undefined when the user closes it. */
export function pickDateTime(question: DateTimeQuestion): Promise<Date | undefined> {
    return ask<Date>('sheet', question.title, (answer) => <DateTimeChooser {...question} onAnswer={answer} />);
}
