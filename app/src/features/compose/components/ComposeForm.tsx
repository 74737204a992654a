import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ValidationError } from 'yup';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { FormFrame } from '@/components/Frames';
import { Field, TextField } from '@/components/TextField';
import { pickDateTime } from '@/components/pickDateTime';
import { formatMoment } from '@/services/formatting';
import { newId } from '@/services/ids';
import { useSettings } from '@/stores/useAccountStore';
import { useAddressStore } from '@/stores/useAddressStore';
import { MAX_SUBJECT_LENGTH, recipientsOf, recipientSchema, sendLaterRange } from '@pfmail/common/sending';
import { HOUR_MS } from '@pfmail/common/time';
import { splitRecipients, startLetter, withSender, type Letter, type Source } from '../letter';
import { send } from '../sending';

const RECIPIENT_FIELDS = ['to', 'cc', 'bcc'] as const;

function problemWith(recipients: string[]): string | undefined {
    try {
        for (const recipient of recipients) recipientSchema.validateSync(recipient);
        return undefined;
    } catch (error) {
        if (error instanceof ValidationError) return error.message;
        throw error;
    }
}

export function ComposeForm({ source }: { source?: Source }): ReactNode {
    const { t } = useTranslation();
    const addresses = useAddressStore((store) => store.addresses);
    const { undoSeconds } = useSettings();
    const start = useMemo(() => startLetter(addresses, source), [addresses, source]);
    // Each edit takes a new id, so trying the same letter again after a lost answer sends it once.
    const [edited, setEdited] = useState<(Letter & { id: string; sendAt?: string }) | null>(null);
    const [firstId] = useState(newId);
    const [showsCopies, setShowsCopies] = useState(Boolean(start.cc || start.bcc));
    const [showsProblems, setShowsProblems] = useState(false);
    const letter = edited ?? { ...start, id: firstId, sendAt: undefined };
    const edit = (change: Partial<typeof letter>): void => setEdited({ ...letter, ...change, id: newId() });

    const sender = addresses.find(({ id }) => id === letter.addressId);
    const lists = { to: splitRecipients(letter.to), cc: splitRecipients(letter.cc), bcc: splitRecipients(letter.bcc) };
    const problemOf = (field: keyof typeof lists): string | undefined =>
        field === 'to' && recipientsOf(lists).length === 0 ? t('compose.needsRecipient') : problemWith(lists[field]);

    const submit = async (): Promise<boolean> => {
        setShowsProblems(true);
        if (RECIPIENT_FIELDS.some(problemOf)) return false;
        const link = source?.mode === 'draft' ? 'draftId' : 'replyToId';
        const origin = source && source.mode !== 'forward' ? { [link]: source.message.id } : {};
        await send({ ...letter, ...lists, ...origin, undoSeconds, attachmentIds: [] });
        return true;
    };

    const chooseTime = async (): Promise<void> => {
        const after = (ms: number): Date => new Date(Date.now() + ms);
        const moment = await pickDateTime({
            title: t('compose.sendLater'),
            confirmLabel: t('compose.useTime'),
            initial: after(HOUR_MS),
            presets: [{ label: t('compose.inAnHour'), value: after(HOUR_MS) }],
            earliest: new Date(sendLaterRange(Date.now()).earliest),
            latest: new Date(sendLaterRange(Date.now()).latest),
        });
        if (moment) edit({ sendAt: moment.toISOString() });
    };

    return (
        <FormFrame
            title={t('compose.title')}
            isDirty={edited !== null}
            submitLabel={
                letter.sendAt ? t('compose.scheduleFor', { moment: formatMoment(letter.sendAt) }) : t('compose.send')
            }
            onSubmit={submit}
        >
            {source?.mode === 'forward' && source.message.hasAttachments && (
                <Banner tone="warning" text={t('compose.withoutAttachments')} />
            )}
            <Field label={t('compose.from')}>
                <View className="flex-row flex-wrap gap-2">
                    {addresses
                        .filter((address) => !address.disabled || address === sender)
                        .map((address) => (
                            <Chip
                                key={address.id}
                                label={address.email}
                                isSelected={address === sender}
                                onPress={() => edit(withSender(letter, sender, address))}
                            />
                        ))}
                </View>
            </Field>
            {RECIPIENT_FIELDS.filter((field) => field === 'to' || showsCopies).map((field) => (
                <TextField
                    key={field}
                    label={t(`compose.${field}`)}
                    inputMode="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    value={letter[field]}
                    error={showsProblems ? problemOf(field) : undefined}
                    onChangeText={(value) => edit({ [field]: value })}
                />
            ))}
            <TextField
                label={t('compose.subject')}
                maxLength={MAX_SUBJECT_LENGTH}
                value={letter.subject}
                onChangeText={(subject) => edit({ subject })}
            />
            <TextField
                multiline
                className="h-56"
                label={t('compose.body')}
                value={letter.text}
                onChangeText={(text) => edit({ text })}
            />
            <View className="flex-row flex-wrap gap-2">
                {!showsCopies && (
                    <Chip icon="people-outline" label={t('compose.addCopies')} onPress={() => setShowsCopies(true)} />
                )}
                <Chip
                    icon="time-outline"
                    label={t(letter.sendAt ? 'compose.sendNow' : 'compose.sendLater')}
                    onPress={letter.sendAt ? () => edit({ sendAt: undefined }) : chooseTime}
                />
            </View>
        </FormFrame>
    );
}
