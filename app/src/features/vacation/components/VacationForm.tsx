import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeInput } from '@/components/DateTimeInput';
import { FormFrame } from '@/components/Frames';
import { SwitchRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { Field, TextField } from '@/components/TextField';
import { dayOf, today } from '@/services/formatting';
import { wrongFields } from '@/services/validation';
import { useVacationStore } from '@/stores/useVacationStore';
import { addDays } from '@pfmail/common/time';
import {
    MAX_VACATION_BODY_LENGTH,
    MAX_VACATION_SUBJECT_LENGTH,
    VACATION_REPLY_DAYS,
    vacationSchema,
    type VacationFields,
} from '@pfmail/common/vacation';

const USUAL_DAYS_AWAY = 7;

export function VacationForm({ saved }: { saved: VacationFields }): ReactNode {
    const { t } = useTranslation();
    const [changes, setChanges] = useState<Partial<VacationFields>>({});
    const [showsErrors, setShowsErrors] = useState(false);
    const change = (more: Partial<VacationFields>): void => setChanges({ ...changes, ...more });

    const firstDay = saved.start ?? today();
    const days = {
        start: changes.start ?? firstDay,
        end: changes.end ?? saved.end ?? addDays(firstDay > today() ? firstDay : today(), USUAL_DAYS_AWAY),
    };
    const vacation = { ...saved, ...changes, ...days };
    const wrong = wrongFields(vacationSchema, vacation);
    const passedError = vacation.enabled && days.end < today() ? t('vacation.endPassed') : null;
    const errors = {
        end: wrong.includes('end') ? t('vacation.endError') : passedError,
        body: wrong.includes('body') ? t('vacation.bodyError') : null,
    };

    function save(): boolean {
        setShowsErrors(true);
        if (errors.end ?? errors.body) return false;
        useVacationStore.getState().save(vacation);
        return true;
    }

    return (
        <FormFrame
            title={t('vacation.title')}
            isDirty={Object.keys(changes).length > 0}
            submitLabel={t('common.save')}
            onSubmit={save}
        >
            <Section footer={t('vacation.rules', { days: VACATION_REPLY_DAYS })}>
                <SwitchRow
                    label={t('vacation.enabled')}
                    value={vacation.enabled}
                    onChange={(enabled) => change({ enabled })}
                />
            </Section>
            {(['start', 'end'] as const).map((name) => (
                <Field
                    key={`${name} ${saved[name]}`}
                    label={t(`vacation.${name}`)}
                    error={showsErrors && name === 'end' ? errors.end : null}
                >
                    <DateTimeInput
                        mode="date"
                        label={t(`vacation.${name}`)}
                        value={new Date(`${days[name]}T12:00`)}
                        onChange={(day) => change({ [name]: dayOf(day) })}
                    />
                </Field>
            ))}
            <TextField
                isOptional
                label={t('vacation.subject')}
                maxLength={MAX_VACATION_SUBJECT_LENGTH}
                value={vacation.subject}
                onChangeText={(subject) => change({ subject })}
            />
            <TextField
                multiline
                className="h-32"
                label={t('vacation.body')}
                maxLength={MAX_VACATION_BODY_LENGTH}
                value={vacation.body}
                error={showsErrors ? errors.body : null}
                onChangeText={(body) => change({ body })}
            />
        </FormFrame>
    );
}
