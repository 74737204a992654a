import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Text, type Tone } from '@/components/Text';
import { cancelReminder, remindOfBill } from '@/features/reminders/reminding';
import { formatDay, formatMoment, formatMoney } from '@/services/formatting';
import { useActionItemStore } from '@/stores/useActionItemStore';
import type { Bill } from '@pfmail/common/action-items';
import { hasFired, reminderOf } from '@pfmail/common/reminders';
import { dismiss } from '../dismissing';
import { billChangeOf, dueOf } from '../wording';
import { CardFrame, type CardProps } from './CardFrame';
import { Fact, Line, Note } from './CardLines';

function BillActions({ item, present, onCorrect }: CardProps<Bill> & { onCorrect: () => void }): ReactNode {
    const { t } = useTranslation();
    const reminder = reminderOf(item, '', present.timeZone);
    const remind: ButtonProps = reminder
        ? { label: t('reminders.cancel'), onPress: () => cancelReminder(reminder) }
        : { icon: 'alarm-outline', label: t('needsYou.bill.remindMe'), onPress: () => remindOfBill(item) };
    const setDay: ButtonProps = { icon: 'calendar-outline', label: t('needsYou.bill.setDay'), onPress: onCorrect };
    const settle: ButtonProps = {
        icon: 'checkmark',
        label: t(item.isCollected ? 'needsYou.gotIt' : 'needsYou.bill.paid'),
        onPress: () => dismiss(item, 'done'),
    };
    return <ButtonRow buttons={[item.dueDate ? remind : setDay, settle]} />;
}

function toneOf({ dueDate, isCollected }: Bill, today: string): Tone {
    if (!dueDate) return 'quiet';
    return dueDate < today && !isCollected ? 'error' : 'warning';
}

export function BillCard({ item, present, onOpen }: CardProps<Bill>): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { amount, currency, dueDate, reference, accountNumber } = item;
    const day = dueDate && formatDay(dueDate);
    const reminder = reminderOf(item, '', present.timeZone);
    const isLive = item.status !== 'dismissed';
    const correct = (): void => {
        useActionItemStore.getState().put(item);
        navigation.navigate('BillCorrection', { id: item.id });
    };
    return (
        <CardFrame
            {...{ item, onOpen }}
            figure={
                amount && (
                    <Text size="large" weight="bold" className="-my-px">
                        {formatMoney(amount, currency)}
                    </Text>
                )
            }
            facts={
                (reference ?? accountNumber) && (
                    <>
                        <Fact label={t('needsYou.bill.reference')} value={reference} />
                        <Fact label={t('needsYou.bill.accountNumber')} value={accountNumber} />
                    </>
                )
            }
            menu={[
                { icon: 'create-outline', label: t('needsYou.bill.correct'), onPress: correct },
                {
                    icon: 'close-circle-outline',
                    label: t('needsYou.bill.notABill'),
                    onPress: () => dismiss(item, 'removed'),
                },
            ]}
            actions={<BillActions {...{ item, present }} onCorrect={correct} />}
        >
            {isLive ? (
                <Line lead={dueOf(item, present.today)} tone={toneOf(item, present.today)} text={day} />
            ) : (
                <Line
                    lead={item.outcome && t('needsYou.bill.paid')}
                    tone="success"
                    text={day && t('needsYou.bill.dueOn', { day })}
                />
            )}
            <Note icon="swap-horizontal" tone="warning" text={isLive && billChangeOf(item)} />
            <Note icon="create-outline" text={!onOpen && item.isCorrected && t('needsYou.bill.corrected')} />
            {reminder && (
                <Note
                    icon="alarm"
                    tone="accent"
                    text={t(hasFired(reminder, present.now) ? 'reminders.firedAt' : 'reminders.setFor', {
                        moment: formatMoment(reminder.fireAt),
                    })}
                />
            )}
        </CardFrame>
    );
}
