import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CopyableValue } from '@/components/CopyableValue';
import { formatDay, joined } from '@/services/formatting';
import type { Parcel } from '@pfmail/common/action-items';
import { dismiss } from '../dismissing';
import { arrivalOf, slotOf } from '../wording';
import { CardFrame, type CardProps } from './CardFrame';
import { Fact, Line, Note } from './CardLines';

export function ParcelCard({ item, present, onOpen }: CardProps<Parcel>): ReactNode {
    const { t } = useTranslation();
    const { title, carrier, trackingNumber, orderNumber, progress, status } = item;
    const isComing = status === 'open';
    const formerDay = item.previous?.arrivalDate;
    const delay = formerDay
        ? t('needsYou.parcel.delayedFrom', { day: formatDay(formerDay) })
        : progress === 'delayed' && t('needsYou.parcel.delayed');
    const isOut = isComing && progress === 'out-for-delivery';
    return (
        <CardFrame
            {...{ item, onOpen }}
            beside={
                <Button
                    className="grow self-center"
                    label={t('needsYou.gotIt')}
                    onPress={() => dismiss(item, 'done')}
                />
            }
            facts={
                trackingNumber ? (
                    <CopyableValue
                        label={t('needsYou.parcel.trackingNumber')}
                        value={trackingNumber}
                        copyLabel={t('needsYou.parcel.copyTracking')}
                    />
                ) : (
                    orderNumber && <Fact label={t('needsYou.parcel.orderNumber')} value={orderNumber} />
                )
            }
        >
            {item.outcome === 'delivered' && <Line lead={t('needsYou.parcel.delivered')} tone="success" />}
            {item.outcome === 'cancelled' && <Line lead={t('needsYou.parcel.cancelled')} tone="quiet" />}
            {status !== 'dismissed' && (
                <Line
                    lead={arrivalOf(item, present.today)}
                    tone={isComing && item.arrivalDate ? 'success' : 'quiet'}
                    text={slotOf(item)}
                />
            )}
            <Line text={joined(isOut && t('needsYou.parcel.outForDelivery'), carrier !== title && carrier)} />
            <Note icon="time" tone="warning" text={isComing && !isOut && delay} />
        </CardFrame>
    );
}
