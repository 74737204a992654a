import type { BookingWords } from '../booking-words';

export const bookings: BookingWords = {
    booking: `booking*, booked, reservation*, reserved, itinerary, ticket*, e-ticket*, eticket*, boarding, flight*,
        check-in, your trip, your stay, your table, your journey, your train, table for, confirmation, confirmed, pnr,
        record locator, check in, checked in`,
    confirmed: `is confirmed, are confirmed, been confirmed, booking confirm*, reservation confirm*, flight confirm*,
        trip confirm*, table confirm*, stay confirm*, confirmation of, confirmed:, is booked, been booked, is reserved,
        been reserved, you're booked, pleased to confirm, happy to confirm, we confirm, thank you for booking, thanks
        for booking, we have reserved, we've reserved`,
    yours: `your booking, your reservation, your e-ticket*, your ticket*, your boarding pass*, e-ticket, electronic
        ticket, your itinerary`,
    notBought: `quote, quotation, price alert, fare alert, price drop*, prices dropped, complete your booking, finish
        your booking, finish booking, continue your booking, continue booking, still interested, still thinking, your
        search, saved search, recent search, saved trip, not yet booked, not been booked, not booked, not yet confirmed,
        not confirmed, not been confirmed, not a confirmation, not a booking, not a confirmed, not ticketed, proposed,
        proposal, on hold, awaiting payment, awaiting confirmation, pending confirmation, payment failed, unsuccessful,
        declined, waiting list, waitlist*, booking request, reservation request, enquiry, inquiry, how was, how did we,
        rate your, review your stay, your feedback, in your basket, in your cart, prices, fares from, flights from,
        tracked flight*, sale, deal, deals, offer, offers, % off, options, statement, tell us, survey, refund, price is
        locked, price lock, fare lock, fare hold`,
    cancelled: `cancelled, canceled, cancellation`,
    wasCancelled: `been cancelled, been canceled, is cancelled, is canceled, was cancelled, was canceled, now cancelled,
        now canceled, have cancelled, have canceled, we've cancelled, we've canceled, successfully cancelled,
        successfully canceled, had to cancel, booking cancelled, booking canceled, reservation cancelled, reservation
        canceled, status: cancelled, status: canceled, cancellation confirm*, confirm the cancellation`,
    conditional: `if, should, can, may, will be, unless, in case, in the event, free, policy, not, when, fee*,
        insurance, protection, deadline, once, that, which, any, where, whether`,
    changed: `change, changes, changed, rescheduled, updated, update, rebooked, moved, delayed, retimed, amended,
        modified, revised, new time*`,
    old: `old, previous, previously, original, originally, former, formerly, instead of, cancelled, canceled`,
    new: `new, now, updated, revised, current, replacement, rebooked, alternative`,
    schedule: `time, times, date, dates, itinerary, schedule*, details, booking, reservation, journey, trip, stay,
        check-in, check-out`,
    reference: `booking reference, booking ref, booking reference number, booking code, booking number, booking no,
        booking nr, booking id, booking #, reservation number, reservation code, reservation no, reservation id,
        reservation reference, reservation ref, reservation #, confirmation number, confirmation code, confirmation no,
        confirmation #, confirmation#, confirmation id, conf #, record locator, locator, pnr, pnr code, pnr no, pnr
        number`,
    airlineReference: `airline reference, airline ref, airline booking reference, airline booking ref, airline booking
        code, airline confirmation, airline confirmation number, airline confirmation code, airline record locator,
        airline locator, airline pnr, airline reservation code, flight booking ref, check-in reference, check-in code`,
    looseReference: `reference, reference number, reference no, reference code, ref, confirmation, reservation, booking,
        order number, order no, order id, order reference, order #, itinerary number, itinerary no, itinerary #, trip
        id, trip number, transaction id, transaction code`,
    ticketNumber: `ticket number, ticket no, ticket #, ticket code, ticket id`,
    flight: `flight, flights, flt, airline*, airways, airport, boarding pass, aircraft`,
    train: `train, trains, rail, railway*, railcard, carriage`,
    station: `station, central, street, parkway, junction, cross, international, union`,
    otherTransport: `bus, buses, coach station, coach ticket*, by coach, ferry, sailing, cruise, car hire, car rental,
        rental car, pick-up, pickup, drop-off, parking, car park, shuttle, taxi, parcel, shipment, freight, cargo,
        delivery, courier, ride, driver, chauffeur, airport transfer, lounge, season ticket, insurance`,
    otherOuting: `ticket*, tour, cinema, theatre, concert, museum, admission, appointment, class, lesson, court,
        massage, treatment, spa, escape room, bowling, lane, tee time, meeting room, desk, webinar, workshop, session,
        transfer, driver, conference, registration, gala, event, studio, instructor, gym, takeaway, takeout, your order,
        interview, pitch, rink`,
    start: `depart, departs, departure, departures, departing, dep, leaves, leaving, leave, take-off, takes off, std,
        etd, lv`,
    end: `arrive, arrives, arrival, arrivals, arriving, arr, lands, landing, sta, eta, ar`,
    from: `from, origin`,
    to: `to, destination`,
    outbound: `outbound, outward, outgoing, going out, onward`,
    inbound: `return, returning, inbound, coming back`,
    otherTime: `boarding, boards, board by, gate close*, gate closing, gate open*, doors close, check-in, check in,
        checkin, bag drop, baggage drop*, drop off, duration, travel time, flight time:, flying time, journey time,
        total time, elapsed, layover, stopover, connection time, transfer time, change time, before departure, at the
        airport, at the gate, at the station, latest, no later than, until, open, opens, opening, closes, hours, daily,
        monday to, monday -, mon-fri, mon - fri, contact, call, phone, customer service, call centre, call center, valid
        from, valid between`,
    otherDay: `booking date, date of booking, booked on, booked, date booked, reservation date, confirmation date, order
        date, ordered, purchase date, purchased, date of purchase, issue date, date of issue, issued, ticketed, printed,
        created, generated, sent, date of change, payment, paid, charged, due, expir*, valid until, valid to, not valid,
        nvb, nva, birth, cancel, cancellation, refund*, deadline, book by, invoice date, opens, transaction date, date
        of transaction, last updated, ends, offer, sale ends`,
    notALabel: `boarding pass*, boarding group, online check-in, check in online, check in now, check-in now`,
    notAPlace: `economy, business, premium, standard, first, class, cabin, fare, direct, non stop, non-stop, nonstop,
        stop, stops, confirmed, status, baggage, bag, bags, meal, airbus, boeing, embraer, adult*, child*, total, price,
        your, our, you, we, please, thank*, dear, hello, hi, local, next day, change, changes, service, number, no, day,
        information, summary, manage, view, operator, carrier, via, anytime, off-peak, advance, single, quiet, window,
        aisle, utc, gmt, cet, cest`,
    terminal: `terminal, term`,
    gate: `gate`,
    platform: `platform, plat, track`,
    coach: `coach, carriage, car`,
    seat: `seat, seats, seat(s)`,
    operatedBy: `operated by, operator, airline, carrier`,
    carrier: `air, airline, airlines, airways, *jet, *wings, rail, railway, railways, trains`,
    person: `passenger, passengers, passenger(s), passenger name, passenger name(s), traveller*, traveler*, guest name,
        lead guest, main guest, guest, under name, booked for, name`,
    title: `mr, mrs, ms, miss, mstr, dr`,
    lodging: `hotel, hotels, hostel, inn, resort, motel, lodge, suites, apartment*, guesthouse, guest house, b&b,
        property, accommodation, cottage, villa`,
    stay: `room, rooms, night, nights, your stay, your host, hosted by`,
    checkIn: `check-in, check in, checkin, checking in`,
    checkOut: `check-out, check out, checkout, checking out`,
    nights: `night, nights, night(s)`,
    room: `room, room type, room category, room selection, your room`,
    freeCancellation: `free cancellation, cancel for free, cancel free, free of charge, fully refundable`,
    people: `people, person, persons, person(s), guest, guests, guest(s), adult, adults, adult(s), diners, covers, pax`,
    children: `child, children, kids`,
    party: `party size, party of, table for, party, guest num, no. of guests`,
    dining: `restaurant*, table, dinner, lunch, brunch, dining, dine, diners, covers, party size, party of, seating
        time, bistro*, brasserie, tasting menu, grill, kitchen, café, afternoon tea`,
    venue: `at, staying at, welcome to, thank you for choosing, thanks for booking, thank you for booking, thanks for
        choosing`,
    address: `address, location, where, find us`,
    street: `street, st, road, rd, avenue, ave, lane, boulevard, blvd, drive, way, square, place, quay, row, terrace,
        parade, wharf, walk, crescent, highway, gardens, hill`,
    notYet: `not yet booked, not been booked, not booked yet, not yet confirmed, not confirmed yet, not yet been
        confirmed, is not confirmed, not a confirmation, not a booking, not a confirmed, not a reservation, not
        ticketed, no reservation has been made, no seats are held, nothing is booked, complete your booking, finish your
        booking, complete your reservation, this quote, this quotation, on the waiting list, on the waitlist, status:
        pending, received your request, received your booking request, received your reservation request, option 1,
        option a, not a ticket, hold reference, to secure your booking`,
    otherHotelTime: `early check-in, late check-out, late checkout, late check-in, online check-in, reception, front
        desk, breakfast, estimated, expected`,
    until: `until, till, before, by`,
    otherParty: `customer, client, payment, member*, loyalty, voucher, promo*, tax, vat, invoice, call, phone, tel,
        insurance, policy, account, company, box, frequent flyer, card`,
    inTown: `in`,
    before: `was, before`,
    offer: `book now, book your, book a table, book today, make your reservation, make a reservation, reserve now,
        reserve your, shall i, shall we, % off, use code, discount code, promo code`,
};
