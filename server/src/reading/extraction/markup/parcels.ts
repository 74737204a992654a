/** Reads schema.org's ParcelDelivery. */
import type { ParcelEnding } from '@pfmail/common/action-item-facts';
import type { Letter } from '../documents/letter';
import type { ParcelReading } from '../text/parcels';
import { itemsAt, textAt } from './items';
import { dayOfMarkup, itemsOfType } from './values';

const ENDINGS: [RegExp, ParcelEnding][] = [
    [/delivered/i, 'delivered'],
    [/cancelled/i, 'order-cancelled'],
    [/PickupAvailable/i, 'ready-for-collection'],
];

const clockOf = (text: string | undefined): string | undefined => /T(\d\d:\d\d)(?![\d:.]*Z)/.exec(text ?? '')?.[1];

export function readMarkedUpParcels({ markup }: Letter): ParcelReading[] {
    return itemsOfType(markup, 'ParcelDelivery').flatMap(({ item, owner }) => {
        const order = itemsAt(item, 'partOfOrder')[0] ?? owner ?? {};
        const status = `${textAt(order, 'orderStatus')} ${textAt(item, 'deliveryStatus')}`;
        if (/returned/i.test(status)) return [];
        const [from, until] = [textAt(item, 'expectedArrivalFrom'), textAt(item, 'expectedArrivalUntil')];
        const [first, last] = [dayOfMarkup(from), dayOfMarkup(until)];
        const [slotStart, slotEnd] = [clockOf(from), clockOf(until)];
        const hasSlot = first === last && slotStart !== undefined && slotEnd !== undefined && slotStart < slotEnd;
        const facts = {
            shop: textAt(order, 'merchant') ?? textAt(order, 'seller'),
            carrier: textAt(item, 'carrier') ?? textAt(item, 'provider'),
            trackingNumber: textAt(item, 'trackingNumber')?.replaceAll(' ', ''),
            orderNumber: textAt(order, 'orderNumber'),
            arrivalFrom: first && last && first < last ? first : undefined,
            arrivalDate: last ?? first,
            ...(hasSlot && { slotStart, slotEnd }),
            progress: /transit/i.test(status) ? ('shipped' as const) : undefined,
        };
        return { ending: ENDINGS.find(([name]) => name.test(status))?.[1], facts };
    });
}
