import { getLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DateTimeInput } from '@/components/DateTimeInput';
import { DetailFrame, FormFrame } from '@/components/Frames';
import { OnceLoaded } from '@/components/OnceLoaded';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { Field, TextField } from '@/components/TextField';
import type { ScreenProps } from '@/routes';
import { dayOf, today } from '@/services/formatting';
import { useActionItemStore } from '@/stores/useActionItemStore';
import { billCorrectionSchema, type Bill } from '@pfmail/common/action-items';

/** `42,5` as `42.50`. Undefined for more decimals than the currency has, which may be a thousands mark. */
function exactAmount(typed: string, currency: string): string | undefined {
    const places =
        new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2;
    const [, whole, fraction = ''] = /^(\d+)(?:[.,](\d*))?$/.exec(typed.trim()) ?? [];
    if (!whole || fraction.length > places) return undefined;
    const amount = places > 0 ? `${whole}.${fraction.padEnd(places, '0')}` : whole;
    return billCorrectionSchema.isValidSync({ amount }) ? amount : undefined;
}

function BillForm({ bill }: { bill: Bill }): ReactNode {
    const { t } = useTranslation();
    const [initial] = useState({
        amount: bill.amount ?? '',
        currency: bill.currency ?? getLocales()[0].currencyCode ?? '',
        dueDate: bill.dueDate,
    });
    const [values, setValues] = useState(initial);
    const [showsErrors, setShowsErrors] = useState(false);
    const { dueDate } = values;
    const currency = values.currency.trim().toUpperCase();
    const isCurrency = billCorrectionSchema.isValidSync({ currency });
    const amount = exactAmount(values.amount, isCurrency ? currency : 'EUR');
    // A bill that came with no amount may stay without one.
    const isPriced = Boolean(values.amount.trim() || bill.amount);
    const errors = {
        amount: isPriced && !amount ? t('needsYou.bill.amountError') : null,
        currency: isPriced && !isCurrency ? t('needsYou.bill.currencyError') : null,
    };
    const isDirty = JSON.stringify(values) !== JSON.stringify(initial);

    function save(): boolean {
        setShowsErrors(true);
        if (errors.amount ?? errors.currency) return false;
        if (isDirty)
            useActionItemStore
                .getState()
                .change(bill, { ...(isPriced && { amount, currency }), ...(dueDate && { dueDate }) });
        return true;
    }

    return (
        <FormFrame
            title={t('needsYou.bill.formTitle')}
            exit="close"
            isDirty={isDirty}
            submitLabel={t('common.save')}
            onSubmit={save}
        >
            <Text size="title" weight="bold">
                {bill.title}
            </Text>
            <TextField
                label={t('needsYou.bill.amount')}
                inputMode="decimal"
                value={values.amount}
                error={showsErrors ? errors.amount : null}
                onChangeText={(amount) => setValues({ ...values, amount })}
            />
            <TextField
                label={t('needsYou.bill.currency')}
                autoCapitalize="characters"
                autoCorrect={false}
                maxLength={3}
                value={values.currency}
                error={showsErrors ? errors.currency : null}
                onChangeText={(currency) => setValues({ ...values, currency })}
            />
            <Field label={t('needsYou.bill.dueDay')}>
                {dueDate ? (
                    <DateTimeInput
                        mode="date"
                        label={t('needsYou.bill.dueDay')}
                        value={new Date(`${dueDate}T12:00`)}
                        onChange={(day) => setValues({ ...values, dueDate: dayOf(day) })}
                    />
                ) : (
                    <Button
                        icon="calendar-outline"
                        label={t('needsYou.bill.chooseDay')}
                        onPress={() => setValues({ ...values, dueDate: today() })}
                    />
                )}
            </Field>
        </FormFrame>
    );
}

export function BillCorrectionScreen({ route, navigation }: ScreenProps<'BillCorrection'>): ReactNode {
    const { t } = useTranslation();
    const cached = useActionItemStore(({ items }) => items.find(({ id }) => id === route.params.id));
    // A bill from long ago leaves the cache at the next load.
    const [opened] = useState(cached);
    const item = cached ?? opened;
    if (item?.kind === 'bill') return <BillForm bill={item} />;
    return (
        <DetailFrame title={t('needsYou.bill.formTitle')}>
            <OnceLoaded store={useActionItemStore}>
                <EmptyState
                    icon="receipt-outline"
                    title={t('needsYou.bill.notFound')}
                    action={{ label: t('needsYou.backToInbox'), onPress: navigation.goBack }}
                />
            </OnceLoaded>
        </DetailFrame>
    );
}
