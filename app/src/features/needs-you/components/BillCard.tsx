import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text, type Tone } from '@/components/Text';
import { showMenu } from '@/components/dialogs';
import { cancelReminder, remindOfBill } from '@/features/reminders/reminding';
import { formatDay, formatMoment, formatMoney } from '@/services/formatting';
import { useActionItemStore } from '@/stores/useActionItemStore';
import type { Bill } from '@pfmail/common/action-items';
import { hasFired, reminderOf } from '@pfmail/common/reminders';
import { dismiss } from '../dismissing';
import { billChangeOf, dueOf } from '../wording';
import { CardFrame, Fact, Line, Note, type CardProps } from './CardFrame';

/** Below this width the three controls fit on one line only without their icons. */
const ROOM_FOR_ICONS = 360;

function BillActions({ item, present }: CardProps<Bill>): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasIcons = useWindowDimensions().width >= ROOM_FOR_ICONS;
    const { id, title, dueDate, isCollected } = item;
    const reminder = reminderOf(item, '', present.timeZone);

    const correct = (): void => {
        useActionItemStore.getState().put(item);
        navigation.navigate('BillCorrection', { id });
    };
    const openMenu = (): void =>
        showMenu(title, [
            { icon: 'create-outline', label: t('needsYou.bill.correct'), onPress: correct },
            {
                icon: 'close-circle-outline',
                label: t('needsYou.bill.notABill'),
                onPress: () => dismiss(item, 'removed'),
            },
        ]);
    const remind = reminder
        ? ({ label: t('reminders.cancel'), onPress: () => cancelReminder(reminder) } as const)
        : ({ icon: 'alarm-outline', label: t('needsYou.bill.remindMe'), onPress: () => remindOfBill(item) } as const);
    const first = dueDate
        ? remind
        : ({ icon: 'calendar-outline', label: t('needsYou.bill.setDay'), onPress: correct } as const);
    return (
        <>
            <View className="flex-1 flex-row flex-wrap gap-2">
                <Button className="grow" {...first} icon={hasIcons ? first.icon : undefined} />
                <Button
                    className="grow"
                    icon={hasIcons ? 'checkmark' : undefined}
                    label={t(isCollected ? 'needsYou.gotIt' : 'needsYou.bill.paid')}
                    onPress={() => dismiss(item, 'done')}
                />
            </View>
            <IconButton
                icon="ellipsis-horizontal"
                size={20}
                tone="quiet"
                className="-ml-2 -mr-3"
                label={t('needsYou.moreFor', { title })}
                onPress={openMenu}
            />
        </>
    );
}

function toneOf({ dueDate, isCollected }: Bill, today: string): Tone {
    if (!dueDate) return 'quiet';
    return dueDate < today && !isCollected ? 'error' : 'warning';
}

export function BillCard({ item, present, onOpen }: CardProps<Bill>): ReactNode {
    const { t } = useTranslation();
    const { amount, currency, dueDate, reference, accountNumber } = item;
    const day = dueDate && formatDay(dueDate);
    const reminder = reminderOf(item, '', present.timeZone);
    const isLive = item.status !== 'dismissed';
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
            actions={<BillActions {...{ item, present }} />}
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
