import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Chip } from '@/components/Chip';
import { LinkRow } from '@/components/Rows';
import { EMAIL_INPUT, FieldError, TextField } from '@/components/TextField';
import { useCorrespondentStore } from '@/stores/useCorrespondentStore';
import { distinctEmails, recipientSchema } from '@pfmail/common/sending';
import { completionsOf, endsEntry, splitRecipients } from '../recipients';
import { HeaderLine } from './HeaderLine';

interface RecipientFieldProps {
    label: string;
    initial: string[];
    error?: string;
    /** Gets the chips and what is still in the box. */
    onChange: (recipients: string[]) => void;
    /** A button at the end of the line. */
    end?: ReactNode;
    ref: Ref<{ focus: () => void }>;
}

/** Finished recipients are chips, followed by the one being typed. */
export function RecipientField({ label, initial, error, onChange, end, ref }: RecipientFieldProps): ReactNode {
    const { t } = useTranslation();
    const correspondents = useCorrespondentStore((store) => store.correspondents);
    const [{ chips, typed }, setEntry] = useState({ chips: distinctEmails(initial), typed: '' });
    const box = useRef<TextInput>(null);
    const focus = (): void => box.current?.focus();
    useImperativeHandle(ref, () => ({ focus }));

    const change = (chips: string[], typed: string): void => {
        setEntry({ chips: distinctEmails(chips), typed });
        onChange(distinctEmails([...chips, ...splitRecipients(typed)]));
    };
    const finish = (entry: string): void => change([...chips, ...splitRecipients(entry)], '');
    const remove = (email: string): void =>
        change(
            chips.filter((other) => other !== email),
            typed,
        );
    const complete = (email: string): void => {
        change([...chips, email], '');
        focus();
    };
    const completions = completionsOf(typed, correspondents, chips);

    return (
        <>
            <HeaderLine label={label} end={end}>
                <TextField
                    isBare
                    {...EMAIL_INPUT}
                    ref={box}
                    label={label}
                    isInvalid={Boolean(error)}
                    start={
                        chips.length > 0 &&
                        chips.map((email) => (
                            <Chip
                                key={email}
                                icon={recipientSchema.isValidSync(email) ? 'close' : 'alert-circle'}
                                label={email}
                                accessibilityLabel={t('compose.remove', { name: email })}
                                onPress={() => remove(email)}
                            />
                        ))
                    }
                    autoComplete="off"
                    value={typed}
                    onChangeText={(text) => (endsEntry(typed, text) ? finish(text) : change(chips, text))}
                    submitBehavior="submit"
                    onSubmitEditing={() => typed !== '' && finish(typed)}
                />
                {error && (
                    <View className="pb-2.5">
                        <FieldError text={error} />
                    </View>
                )}
            </HeaderLine>
            {completions.map(({ email, name }) => (
                <View key={email} className="bg-accent-tint">
                    <LinkRow
                        label={name || email}
                        detail={name ? email : undefined}
                        endIcon="add"
                        onPress={() => complete(email)}
                    />
                </View>
            ))}
        </>
    );
}
