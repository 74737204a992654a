/** Finds the reservations among a letter's schema.org items, and mends what senders get wrong in them. */
import type { BookingKind } from '@pfmail/common/booking-facts';
import type { MarkupItem } from '../documents/letter';
import { itemsAt, textAt } from '../markup/items';

export interface MarkedReservation {
    kind: BookingKind;
    item: MarkupItem;
    /** The flight, train, hotel or restaurant that it is for. */
    subject: MarkupItem;
}

const TYPES: Record<BookingKind, { reservation: RegExp; subject: RegExp }> = {
    flight: { reservation: /^FlightReservation$/i, subject: /^Flight$/i },
    train: { reservation: /^TrainReservation$/i, subject: /^TrainTrip$/i },
    hotel: {
        reservation: /^(?:Lodging|Hotel)Reservation$/i,
        subject: /^(?:LodgingBusiness|Hotel|Hostel|Motel|Resort|BedAndBreakfast)$/i,
    },
    restaurant: {
        reservation: /^(?:FoodEstablishment|Restaurant)Reservation$/i,
        subject: /^(?:FoodEstablishment|Restaurant)$/i,
    },
};
const KINDS = Object.keys(TYPES) as BookingKind[];
const MAX_RESERVATIONS = 100;
/** What a template leaves where it had no value, and a link in place of one. */
const NO_VALUE = /^(?:(?:null|undefined|none|n\/a|tb[acd]|unknown)(?: |$)|[-?]+$|https?:)|[{}]/i;

/** The first of the properties that has a value. A dot leads into a property, and the first name may be in any case. */
export function valueAt(item: MarkupItem, ...paths: string[]): string | undefined {
    const texts = paths.map((path) => {
        const [name = '', ...inner] = path.split('.');
        const key = name in item ? name : Object.keys(item).find((each) => each.toLowerCase() === name.toLowerCase());
        return key && textAt(item, key, ...inner);
    });
    return texts.find((text) => text && !NO_VALUE.test(text));
}

export function referenceOf(item: MarkupItem): string | undefined {
    return valueAt(item, 'reservationNumber', 'reservationId', 'confirmationNumber');
}

const isOfType = (item: MarkupItem, type: RegExp): boolean => type.test(item['@type'] ?? '');

function kindOf(item: MarkupItem): BookingKind | undefined {
    const [subject = {}] = item['@type'] === 'Reservation' ? itemsAt(item, 'reservationFor') : [];
    return KINDS.find((kind) => isOfType(item, TYPES[kind].reservation) || isOfType(subject, TYPES[kind].subject));
}

/** The parts of a package share its reference, unless they have their own. */
function partsOf(item: MarkupItem): MarkupItem[] {
    const parts = ['subReservation', 'about', 'mainEntity'].flatMap((name) => itemsAt(item, name));
    return parts.map((part) => ({ ...part, reservationNumber: referenceOf(part) ?? referenceOf(item) }));
}

/** A subject may be named by its id. In broken microdata, it falls out or spills its properties. */
function subjectsOf(item: MarkupItem, kind: BookingKind, all: MarkupItem[]): MarkupItem[] {
    const own = itemsAt(item, 'reservationFor').map((subject) => ({
        ...all.find((other) => other['@id'] && other['@id'] === subject['@id']),
        ...subject,
    }));
    if (own.length > 0) return own;
    const next = all[all.indexOf(item) + 1];
    return [next && isOfType(next, TYPES[kind].subject) ? next : { ...item, name: undefined }];
}

export function reservationsAmong(markup: MarkupItem[]): MarkedReservation[] {
    const all = markup.flatMap((item) => [item, ...partsOf(item)]).slice(0, MAX_RESERVATIONS);
    const found = all.flatMap((item) => {
        const kind = kindOf(item);
        return kind ? subjectsOf(item, kind, all).map((subject) => ({ kind, item, subject })) : [];
    });
    return found.slice(0, MAX_RESERVATIONS);
}
