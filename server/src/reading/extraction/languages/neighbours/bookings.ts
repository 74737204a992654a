/** A few Nordic and Czech words, as carriers there write to travellers from everywhere. */
import type { BookingWords } from '../booking-words';

export const bookings: BookingWords = {
    booking: `bokning*, bestilling*, biljett*, billett*, resa, rejse, varaus*, jízdenk*, rezervace, doklad`,
    confirmed: `*bekräftelse, *bekreftelse, *bekræftelse`,
    reference: `bokningsreferens, bokningsnummer, bestillingsreferanse, bestillingsnummer, bookingreferanse,
        bookingnummer, referansenummer, reservationsnummer, varaustunnus, varausnumero, kód rezervace, číslo rezervace,
        rezervační kód`,
    looseReference: `bokning, kód transakce`,
    ticketNumber: `jízdenka č, číslo jízdenky, biljettnummer`,
    flight: `flyg, flygning, flyvning, lento`,
    train: `tåg, tog, vlak*, juna`,
    station: `hl.n, nádraží`,
    start: `avgång*, avgang*, afgang*, avreise, lähtö, odjezd`,
    end: `ankomst*, saapuminen, příjezd`,
    from: `från, fra`,
    to: `till, til`,
    outbound: `utresa, utreise`,
    inbound: `hemresa, hjemreise, retur`,
    otherTime: `restid, reisetid`,
    platform: `spår`,
    coach: `vagn, vůz`,
    seat: `plats, sete`,
    checkIn: `incheckning`,
    checkOut: `utcheckning`,
    orderNumber: `číslo objednávky`,
};
