import { phrases } from '../words';

export const things = phrases(`
    {verzend|bestel|order}bevestiging, pakket, pakketje, pakketten, pakje, bestelling, zending, bezorging, levering,
    artikel, artikelen, bezorger`);
export const otherTitles = phrases(`
    annulering, ligt klaar, {ophalen|afhalen}, beoordeel, review, winkelwagen*, winkelmand*, af te halen, op te halen,
    ligt {*|} {bij|op|in}`);
export const returns = phrases(`retour*, terugbeta*`);
export const journeys = phrases(`vertrek, vlucht, passagier*, reiziger*, verblijf, monteur, restaurant, maaltijd`);
export const offers = phrases(`bestel {nu|vandaag|voor}, {vandaag|uur} besteld, gratis {verzending|bezorging}`);
export const asides = phrases(`
    wijzig*, kies, ophalen, annuleren, retour*, geldig, actie, geopend, bereikbaar, klantenservice, betaal*, betalen,
    afhalen, klaar, op te halen, voorraad, terugbetal*`);
export const arrivalLabels = phrases(`
    {verwachte|geplande|nieuwe} {bezorging|levering|aankomst}, {bezorg|lever|aflever}{datum|dag|moment},
    {bezorging|levering} {op|verwacht|tussen}, wordt {bezorgd|geleverd}, komt`);
export const vagueArrivalLabels = phrases(`bezorging, levering, verwacht, wanneer`);
export const arrivals = phrases(`
    bezorgd, bezorgen, bezorgt, geleverd, afgeleverd, leveren, komt, komen, in huis, ontvang, ontvangt, verwachten,
    arriveert, voor de deur, voor {je|uw} deur, op de stoep, staat de bezorger, brengen, brengt, langs, bezorging,
    verwacht, bij {je|u|jou}`);
export const handovers = phrases(`zodra {we|wij} {het|je pakket|uw pakket}`);
export const otherDays = phrases(`
    eerder, oorspronkelijk*, in plaats van, bestelling van, besteld, verzonden, verstuurd, sinds, was, hebben,
    {bestel|order|verzend}datum, aangemeld, gesorteerd`);
export const undated = phrases(`binnenkort`);
export const noParcels = phrases(`geen pakketten`);
export const slotLabels = phrases(`tijdvak, tijdslot, bezorgtijd, tijd`);
export const slotEndLeads = phrases(`voor, uiterlijk, tot {en met|}`);
export const shipped = phrases(`verzonden, verstuurd, onderweg`);
export const delayed = phrases(`vertraagd, vertraging, later dan, uitgesteld`);
export const outForDelivery = phrases(`
    bezorger is onderweg, chauffeur is onderweg, {koerier|bezorger} {komt eraan|is op pad},
    onderweg voor {levering|bezorging}`);
export const delivered = phrases(`
    {is|zijn} {zojuist|vandaag|succesvol|} {bezorgd|afgeleverd|geleverd}, {pakket|bestelling} {bezorgd|afgeleverd}`);
export const deliveredLabels = phrases(`bezorgd, afgeleverd`);
export const depots = phrases(`sorteercentrum, depot, vervoerder, douane`);
export const waiting = phrases(`
    klaar om {op te halen|af te halen|opgehaald te worden},
    {kan|kun je|kunt u} {nu|} {worden opgehaald|opgehaald worden|ophalen|afhalen}, ligt {voor je|voor u|} klaar`);
export const pickupPlaces = phrases(`*punt, winkel, *automaat, *kluis, afhaallocatie`);
export const cancelled = phrases(`moeten annuleren`);
export const cancelledLabels = phrases(`geannuleerd`);
export const caveats = phrases(`
    artikel*, product*, deel, gedeelte*, retour*, betaling, geannuleerd worden, binnenkort, bijna,
    door de {vervoerder|koerier}`);
export const trackingLabels = phrases(`
    track {&|en|and} trace{-code| code|code|-nummer|}, {zending|zendings|pakket|tracking|volg}{nummer|code},
    barcode`);
export const vagueTrackingLabels = phrases(`pakket, zending`);
export const orderLabels = phrases(`{bestel|order}{nummer|nr}, bestelling`);
export const shopLabels = phrases(`afzender, {pakket|zending|bestelling} van`);
