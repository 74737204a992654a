import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormFrame } from '@/components/Frames';
import { SwitchRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { EMAIL_INPUT, FieldError, TextField } from '@/components/TextField';
import { pickList } from '@/features/folders/picking';
import { pickLabel } from '@/features/labels/picking';
import { newId } from '@/services/ids';
import { wrongFields } from '@/services/validation';
import { useFilterStore, type SavedFilter } from '@/stores/useFilterStore';
import { useFolderStore } from '@/stores/useFolderStore';
import { useLabelStore } from '@/stores/useLabelStore';
import { filterSchema, MAX_CONDITION_LENGTH, orderAfter } from '@pfmail/common/organising';
import { PickerRow } from './PickerRow';

type Rules = Pick<SavedFilter, 'conditions' | 'actions'>;

const NO_RULES: Rules = { conditions: {}, actions: { archive: false, star: false } };

function Heading({ text }: { text: string }): ReactNode {
    return (
        <Text role="heading" aria-level={2} size="large" weight="bold">
            {text}
        </Text>
    );
}

/** Without a filter, it makes a new one. */
export function FilterForm({ filter }: { filter?: SavedFilter }): ReactNode {
    const { t } = useTranslation();
    const [edited, setEdited] = useState<Rules | null>(null);
    const [wasSubmitted, setSubmitted] = useState(false);
    const { conditions, actions } = edited ?? filter ?? NO_RULES;
    const label = useLabelStore(({ items }) => items.find(({ id }) => id === actions.labelId));
    const folder = useFolderStore(({ items }) => items.find(({ id }) => id === actions.moveFolderId));
    // Saving drops a label or folder that has been deleted.
    const rules = { conditions, actions: { ...actions, labelId: label?.id, moveFolderId: folder?.id } };
    const faults = wrongFields(filterSchema, rules);
    const isWrong = (path: string): boolean => wasSubmitted && faults.includes(path);

    const setCondition = (change: Partial<Rules['conditions']>): void =>
        setEdited({ actions, conditions: { ...conditions, ...change } });
    const setAction = (change: Partial<Rules['actions']>): void =>
        setEdited({ conditions, actions: { ...actions, ...change } });
    const conditionField = (name: 'from' | 'to' | 'subjectContains') => ({
        label: t(`filters.${name}`),
        maxLength: MAX_CONDITION_LENGTH,
        value: conditions[name] ?? '',
        onChangeText: (text: string) => setCondition({ [name]: text }),
    });

    const submit = (): boolean => {
        setSubmitted(true);
        if (faults.length > 0) return false;
        const { items, save } = useFilterStore.getState();
        save({ ...filterSchema.cast(rules), id: filter?.id ?? newId(), order: filter?.order ?? orderAfter(items) });
        return true;
    };

    return (
        <FormFrame
            title={t(filter ? 'filters.edit' : 'filters.new')}
            isDirty={edited !== null}
            submitLabel={t('common.save')}
            onSubmit={submit}
        >
            <View className="gap-3">
                <Heading text={t('filters.conditions')} />
                {isWrong('conditions') && <FieldError text={t('filters.errors.conditions')} />}
                <TextField {...conditionField('from')} {...EMAIL_INPUT} hint={t('filters.fromHint')} />
                <TextField {...conditionField('to')} {...EMAIL_INPUT} />
                <TextField {...conditionField('subjectContains')} />
                <Section>
                    <SwitchRow
                        icon="attach"
                        label={t('filters.hasAttachment')}
                        value={conditions.hasAttachment ?? false}
                        onChange={(isOn) => setCondition({ hasAttachment: isOn || undefined })}
                    />
                </Section>
            </View>
            <View className="gap-3">
                <Heading text={t('filters.actions')} />
                {isWrong('actions') && <FieldError text={t('filters.errors.actions')} />}
                <Section>
                    <PickerRow
                        icon="pricetag-outline"
                        label={t('filters.label')}
                        clearLabel={t('filters.clearLabel')}
                        chosen={label}
                        pick={async () => (await pickLabel(label ? [label.id] : []))?.id}
                        onChange={(labelId) => setAction({ labelId })}
                    />
                    <PickerRow
                        icon="folder-outline"
                        label={t('filters.moveTo')}
                        clearLabel={t('filters.clearFolder')}
                        chosen={folder}
                        pick={() => pickList([], folder?.id)}
                        onChange={(moveFolderId) => setAction({ moveFolderId })}
                    />
                    <SwitchRow
                        icon="archive-outline"
                        label={t('filters.archive')}
                        value={actions.archive}
                        onChange={(archive) => setAction({ archive })}
                    />
                    <SwitchRow
                        icon="star-outline"
                        label={t('filters.star')}
                        value={actions.star}
                        onChange={(star) => setAction({ star })}
                    />
                </Section>
                <TextField
                    {...EMAIL_INPUT}
                    label={t('filters.forwardTo')}
                    error={isWrong('actions.forwardTo') ? t('common.notAnEmail') : null}
                    value={actions.forwardTo ?? ''}
                    onChangeText={(forwardTo) => setAction({ forwardTo })}
                />
            </View>
        </FormFrame>
    );
}
