import { wordMatcher } from '../languages/words';

/** Names as carriers write them. They are only shown on a card; no reading rule depends on which one it is. */
const CARRIERS = `
    Amazon Logistics, An Post, APC Overnight, Aramex, Australia Post, bpost, BRT, Canada Post, Canpar, Chronopost,
    Colis Privé, Colissimo, Correios, Correos Express, Correos, CTT, Deutsche Post, DHL, DPD, Estafeta, Evri, FedEx, GLS,
    Hermes, InPost, Intelcom, Japan Post, La Poste, LaserShip, Mondial Relay, MRW, Nacex, NZ Post, OnTrac,
    Österreichische Post, Parcelforce, Poczta Polska, Pocztex, Poste Italiane, PostNL, PostNord, Purolator, Royal Mail,
    SDA, SEUR, Swiss Post, TNT, UPS, USPS, Yodel, YunExpress`
    .split(',')
    .map((name) => name.trim());

export const ANY_CARRIER = wordMatcher(CARRIERS);
const squeezed = (name: string): string => name.normalize('NFD').replace(/\W/g, '').toLowerCase();
const BY_SQUEEZED_NAME = new Map(CARRIERS.map((name) => [squeezed(name), name]));

/** The carrier that the text names, if it names just one. "Follow-ups" is not UPS, so small letters do not count. */
export function carrierIn(text: string): string | undefined {
    const written = ANY_CARRIER.findAll(text).map(({ start, end }) => text.slice(start, end));
    const names = written.filter((name) => name !== name.toLowerCase() || name === 'bpost');
    const carriers = new Set(names.map((name) => BY_SQUEEZED_NAME.get(squeezed(name))));
    return carriers.size === 1 ? [...carriers][0] : undefined;
}

export function carrierOfSender({ name, address }: { name: string; address: string }): string | undefined {
    const labels = address.split('@').at(-1)?.split('.') ?? [];
    return carrierIn(name) ?? labels.map((label) => BY_SQUEEZED_NAME.get(squeezed(label))).find(Boolean);
}
