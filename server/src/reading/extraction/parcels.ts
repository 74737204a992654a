/** Makes parcels of what a letter's markup and text say. */
import type { Letter } from './documents/letter';
import type { Findings } from './findings';
import { known } from './known';
import { readMarkedUpParcels } from './markup/parcels';
import { senderName } from './sender-name';
import { mayBeParcel, type ParcelReading, readParcelSheet } from './text/parcels';

const isNews = ({ ending, facts }: ParcelReading): boolean => (ending ?? facts.arrivalDate) !== undefined;

/** The first sheet that has news, or else the first that has a number. */
function readSheets(letter: Letter): ParcelReading[] {
    let readings: ParcelReading[] = [];
    for (const sheet of letter.sheets) {
        const next = readParcelSheet(letter, sheet);
        if (next.some(isNews)) return next;
        if (readings.length === 0) readings = next;
    }
    return readings;
}

/** Markup outranks text, which fills its gaps when both tell of one parcel. */
function completed(marked: ParcelReading, written: ParcelReading[], letter: Letter): ParcelReading {
    const { trackingNumber, arrivalDate } = marked.facts;
    const same =
        written.find(({ facts }) => facts.trackingNumber === trackingNumber) ??
        (written.length === 1 ? written[0] : undefined);
    const { arrivalFrom, ...rest } = same?.facts ?? {};
    const facts = {
        shop: senderName(letter),
        ...known(rest),
        ...(!arrivalDate && { arrivalFrom }),
        ...known(marked.facts),
    };
    return { ending: marked.ending ?? same?.ending, facts };
}

export function readParcels(letter: Letter): Partial<Findings> {
    const marked = readMarkedUpParcels(letter);
    const written = marked.length > 0 || mayBeParcel(letter) ? readSheets(letter) : [];
    const readings =
        marked.length > 0
            ? marked.map((reading) => completed(reading, marked.length === 1 ? written : [], letter))
            : written;

    const findings: Pick<Findings, 'actionItems' | 'updates'> = { actionItems: [], updates: [] };
    for (const { ending, facts } of readings) {
        const { shop, carrier, trackingNumber, orderNumber, arrivalDate, progress } = facts;
        const identity = { kind: 'parcel' as const, carrier, trackingNumber, orderNumber };
        if (!ending && arrivalDate) findings.actionItems.push(known({ kind: 'parcel', ...facts }));
        else if (!trackingNumber && !orderNumber) continue;
        else if (ending) findings.updates.push(known({ ...identity, status: ending }));
        else if (progress === 'delayed') findings.updates.push(known({ ...identity, shop, status: progress }));
        else if (trackingNumber) findings.updates.push(known({ ...identity, shop, status: 'shipped' }));
    }
    return findings;
}
