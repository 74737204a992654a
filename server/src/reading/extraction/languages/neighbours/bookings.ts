/** A few Nordic and Czech words, as carriers there write to travellers from everywhere. */
import type { BookingWords } from '../booking-words';

export const bookings: BookingWords = {
    booking: `bokning*, bestilling*, biljett*, billett*, resa, rejse, varaus*, jízdenk*, rezervace, doklad`,
    confirmed: `*bekräftelse, *bekreftelse, *bekræftelse`,
    reference: `bokningsreferens, bokningsnummer, bestillingsreferanse, bestillingsnummer, bookingreferanse,
        bookingnummer, referansenummer, reservationsnummer, varaustunnus, varausnumero, kód rezervace, číslo rezervace,
        rezervační kód, bokningsnr, bookingkode, reservasjonsnummer`,
    looseReference: `bokning, kód transakce`,
    ticketNumber: `jízdenka č, číslo jízdenky, biljettnummer`,
    flight: `flyg, flygning, flyvning, lento`,
    train: `tog, vlak*, juna, vogn, vagn, {snabb|natt|regional}tåg, nattåg, tåg{et|nummer|biljett}, toget`,
    station: `hl.n, nádraží`,
    start: `avgång*, avgang*, afgang*, avreise, lähtö, odjezd, avresa`,
    end: `ankomst*, saapuminen, příjezd`,
    from: `från, fra`,
    to: `till, til`,
    outbound: `utresa, utreise, udrejse`,
    inbound: `hemresa, hjemreise, retur, hjemrejse, zpět`,
    otherTime: `restid, reisetid`,
    platform: `spår, spor, raide, nástupiště`,
    coach: `vagn, vůz, vogn, vaunu`,
    seat: `plats, sete, plads, plass, paikka, místo, sedadl*`,
    checkIn: `incheckning`,
    checkOut: `utcheckning`,
    orderNumber: `číslo objednávky, ordrenummer, ordrenr, tilausnumero`,
};
