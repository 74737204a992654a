import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailFrame } from '@/components/Frames';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { confirm } from '@/components/dialogs';
import { Assistant } from '@/features/assistant/components/Assistant';
import { useSettings } from '@/stores/useAccountStore';
import { useAddressStore } from '@/stores/useAddressStore';
import { discardDraft, type Draft } from '@/stores/useDraftStore';
import type { Address } from '@pfmail/common/addresses';
import type { TextRange } from '@pfmail/common/assistant';
import { MAX_SUBJECT_LENGTH } from '@pfmail/common/sending';
import { useAttaching } from '../hooks/useAttaching';
import { useDraft } from '../hooks/useDraft';
import { draftProblem, RECIPIENT_FIELDS, recipientProblem, type RecipientFieldName } from '../problems';
import { send } from '../sending';
import { withSignatureSwapped } from '../signature';
import { AttachedFiles } from './AttachedFiles';
import { HeaderLine } from './HeaderLine';
import { RecipientField } from './RecipientField';
import { SendBar } from './SendBar';
import { SenderLine } from './SenderLine';

export function ComposeForm({ title, start }: { title: string; start: Draft }): ReactNode {
    const { t } = useTranslation();
    const addresses = useAddressStore((store) => store.addresses);
    const { undoSeconds, linkDocs, assistantEnabled } = useSettings();
    const { draft, edit, finish } = useDraft(start);
    const attaching = useAttaching(draft, edit);
    const [showsCopies, setShowsCopies] = useState(start.cc.length + start.bcc.length > 0);
    /** The draft as Send last refused it. Its problems show until it is changed. */
    const [refused, setRefused] = useState<{ draft: Draft; problem?: string }>();
    // A selection holds only for the text that it was made in.
    const [selected, setSelected] = useState<{ text: string; range: TextRange } | null>(null);
    const fields = useRef<Partial<Record<RecipientFieldName, { focus: () => void } | null>>>({});
    const body = useRef<TextInput>(null);
    const isRefused = refused?.draft === draft;

    useEffect(() => {
        if (start.to.length === 0) return fields.current.to?.focus();
        // Text that opens with a blank line has room for an answer, above the signature and the quoted mail.
        if (!start.text.startsWith('\n')) return;
        body.current?.focus();
        // A browser has no such method, and starts there by itself.
        body.current?.setSelection?.(0, 0);
    }, [start]);

    const sender = addresses.find(({ id }) => id === draft.addressId);
    const chooseSender = (address: Address): void =>
        edit({ addressId: address.id, text: withSignatureSwapped(draft.text, sender, address) });

    const submit = (): void => {
        const wrongField = RECIPIENT_FIELDS.find((field) => recipientProblem(draft, field));
        const problem = wrongField ? undefined : draftProblem(draft, sender);
        if (!wrongField && !problem) return finish((draft) => send(draft, undoSeconds));
        setRefused({ draft, problem });
        if (wrongField) fields.current[wrongField]?.focus();
    };

    const discard = async (): Promise<void> => {
        const isConfirmed = await confirm({
            title: t('compose.discardTitle'),
            confirmLabel: t('common.discard'),
            cancelLabel: t('common.keepEditing'),
            isDestructive: true,
        });
        if (isConfirmed) finish(({ id }) => discardDraft(id));
    };

    const addCopies = (
        <Button
            variant="text"
            className="mr-2"
            label={t('compose.cc')}
            accessibilityLabel={t('compose.addCopies')}
            onPress={() => setShowsCopies(true)}
        />
    );
    const attachButtons = (
        <>
            <Button icon="attach" label={t('compose.attach')} onPress={attaching.fromDevice} />
            {linkDocs && (
                <Button icon="documents-outline" label={t('compose.fromDocuments')} onPress={attaching.fromDocuments} />
            )}
        </>
    );

    return (
        <DetailFrame
            exit="close"
            title={title}
            actions={<IconButton icon="trash-outline" label={t('compose.discard')} onPress={discard} />}
            footer={
                <SendBar
                    sendAt={draft.sendAt}
                    problem={(isRefused && refused.problem) || attaching.problem}
                    isBusy={attaching.isBusy}
                    onChangeTime={(sendAt) => edit({ sendAt })}
                    onSend={submit}
                />
            }
        >
            <Card className="grow">
                <SenderLine sender={sender} onChoose={chooseSender} />
                {RECIPIENT_FIELDS.filter((field) => field === 'to' || showsCopies).map((field) => (
                    <RecipientField
                        key={field}
                        ref={(control) => void (fields.current[field] = control)}
                        label={t(`compose.${field}`)}
                        initial={start[field]}
                        end={!showsCopies && addCopies}
                        error={isRefused ? recipientProblem(draft, field) : undefined}
                        onChange={(recipients) => edit({ [field]: recipients })}
                    />
                ))}
                <HeaderLine label={t('compose.subject')}>
                    <TextField
                        isBare
                        label={t('compose.subject')}
                        maxLength={MAX_SUBJECT_LENGTH}
                        value={draft.subject}
                        onChangeText={(subject) => edit({ subject })}
                    />
                </HeaderLine>
                <TextField
                    isBare
                    multiline
                    ref={body}
                    className="px-4"
                    label={t('compose.body')}
                    placeholder={t('compose.body')}
                    value={draft.text}
                    onChangeText={(text) => edit({ text })}
                    onSelectionChange={({ nativeEvent: { selection: range } }) =>
                        setSelected(range.start < range.end ? { text: draft.text, range } : null)
                    }
                />
            </Card>
            <AttachedFiles files={draft.attachments} onChange={(attachments) => edit({ attachments })} />
            {assistantEnabled ? (
                <Assistant
                    text={draft.text}
                    selection={selected?.text === draft.text ? selected.range : null}
                    otherTools={attachButtons}
                    onChange={(text) => edit({ text })}
                />
            ) : (
                <View className="flex-row flex-wrap gap-2">{attachButtons}</View>
            )}
        </DetailFrame>
    );
}
