import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { Button } from './Button';
import { TextField } from './TextField';

interface ShortFormProps extends TextInputProps {
    label: string;
    submitLabel: string;
    initial?: string;
    /** Why this answer will not do. It is shown once the user has tried it. */
    problemWith?: (answer: string) => string | undefined;
    onAnswer: (answer: string) => void;
}

/** Asks for one line of text, in a sheet. Any other fields go under it. */
export function ShortForm(props: PropsWithChildren<ShortFormProps>): ReactNode {
    const { submitLabel, initial = '', problemWith, onAnswer, children, ...field } = props;
    const [text, setText] = useState(initial);
    const [wasTried, setTried] = useState(false);
    const answer = text.trim();
    const problem = answer === '' ? undefined : problemWith?.(answer);
    const submit = (): void => {
        setTried(true);
        if (answer !== '' && !problem) onAnswer(answer);
    };
    return (
        <View className="gap-4 px-4 pb-2">
            <TextField
                autoFocus
                enterKeyHint="done"
                {...field}
                error={wasTried ? problem : undefined}
                value={text}
                onChangeText={setText}
                onSubmitEditing={submit}
            />
            {children}
            <Button variant="filled" label={submitLabel} disabled={answer === ''} onPress={submit} />
        </View>
    );
}
