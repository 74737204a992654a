import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/ButtonRow';
import { pickDateTime } from '@/components/pickDateTime';
import { formatMoment } from '@/services/formatting';
import { usualTimes } from '@/services/usualTimes';
import type { Instant } from '@pfmail/common/api';
import { sendLaterRange } from '@pfmail/common/sending';
import { HOUR_MS } from '@pfmail/common/time';

interface SendBarProps {
    sendAt: Instant | undefined;
    problem: string | null | undefined;
    isBusy: boolean;
    onChangeTime: (sendAt: Instant | undefined) => void;
    onSend: () => void;
}

export function SendBar({ sendAt, problem, isBusy, onChangeTime, onSend }: SendBarProps): ReactNode {
    const { t } = useTranslation();
    const chooseTime = async (): Promise<void> => {
        const { earliest, latest } = sendLaterRange(Date.now());
        const inAnHour = new Date(Date.now() + HOUR_MS);
        const moment = await pickDateTime({
            title: t('compose.sendLater'),
            confirmLabel: t('compose.useTime'),
            initial: sendAt ? new Date(sendAt) : inAnHour,
            presets: [{ label: t('compose.inAnHour'), value: inAnHour }, ...usualTimes(inAnHour)],
            earliest: new Date(earliest),
            latest: new Date(latest),
        });
        if (moment) onChangeTime(moment.toISOString());
    };

    return (
        <>
            {problem && <Banner tone="error" text={problem} />}
            {sendAt && (
                <Banner
                    icon="time-outline"
                    text={t('compose.leaves', { moment: formatMoment(sendAt) })}
                    action={{ label: t('compose.clearTime'), onPress: () => onChangeTime(undefined) }}
                />
            )}
            <ButtonRow
                buttons={[
                    { label: t(sendAt ? 'compose.changeTime' : 'compose.sendLater'), onPress: chooseTime },
                    {
                        label: t(sendAt ? 'compose.schedule' : 'compose.send'),
                        variant: 'filled',
                        isBusy,
                        onPress: onSend,
                    },
                ]}
            />
        </>
    );
}
