import { phrases } from '../words';

export const things = phrases(`
    package, packages, parcel, parcels, shipment, shipments, consignment, delivery, order, item, items, goods,
    shipping, tracking, purchase, box, ordered, ships`);
export const otherTitles = phrases(`
    cancellation, review, rate your, feedback, how was, cart, basket, back in stock, you made a sale, ship now,
    shipping label, new order, gift card, sold, {collection|pickup} {is|} {booked|scheduled|confirmed},
    {waiting|available} {for|to} {you|pickup|collection|collect}, {you made|make} the sale, ship by, e-gift,
    undeliverable, {digital|download} {order|purchase|code|is ready}, rebate, errata, bug`);
export const returns = phrases(`refund, refunded, return, returned, returns`);
export const journeys = phrases(`
    departing, departs, flight, passenger, passengers, check-in, boarding, your stay, your trip, your journey,
    your ride, e-ticket, your money, funds, pizza, restaurant, your {food|meal|rider|table}, technician, engineer,
    appointment, e-tickets, your {tickets|seats}, doors open, please arrive,
    your {wire|transfer|payment|refund} {of|to|is}, your {check|cheque} {should|will}, vacation package,
    delivered {by|via} {email|e-mail}, delivered to your {inbox|email|device}`);
export const offers = phrases(`
    order {by|before|within|now|today}, {shop|buy} {now|today|by}, orders placed, orders over, free {delivery|shipping},
    next order, guaranteed delivery for, {when|if} you order, ships free, {place|complete} {your|an} order,
    use {promo|} code, pre-order {your|now}`);
export const asides = phrases(`
    change, choose, select, reschedule, cancel, collect, pick up, return, returns, sale, offer, expire, expires, ends,
    valid, open, opening, closed, contact, call, support, questions, next {order|box|autoship|shipment|charge}, charged,
    payment, due date, warranty, review, generated, stock, backorder, instalment, installment, invoice, bill, waiting,
    ready, drop off, release, released, restock*, points, coupon, voucher, available, active`);
export const arrivalLabels = phrases(`
    arriving, arrives, arrive,
    {estimated|expected|scheduled|anticipated|guaranteed|planned|projected|promised|new|revised|updated|rescheduled|est|est.}
    {delivery|arrival} {date|day|dates|window|},
    {delivery|arrival} {date|day|estimate|expected|due|scheduled|is expected|is scheduled}, date of {delivery|arrival},
    {will be|to be|should be|being} delivered, {scheduled|due|rescheduled} for delivery, now expected,
    get it {by|between}, estimated time of arrival, eta, delivers, delivering,
    {is|are} {due|expected|scheduled|estimated} to {be delivered|arrive}, {should|will|to} {arrive|reach you},
    {receive|get|have} it {by|on}, in-home date, delivery estimate,
    {delivery|arrival} {is|} {booked|set|planned|confirmed} for, {it's|they're} due,
    {estimated|expected} {delivery|arrival} until`);
export const vagueArrivalLabels = phrases(`
    delivery, arrival, expected, estimated, due, deliver by, delivery {slot|window|time}, when, standard transit,
    delivered by, booked for, your slot`);
export const arrivals = phrases(`
    arrive, arrives, arriving, {will be|to be|should be|being|*'ll be|will now be} delivered,
    {will|to|*'ll|should} deliver, delivering, {scheduled|due|rescheduled|out|set} for delivery,
    delivery {is|has been|will be}, coming, {be|is} with you, {reach|get to} you,
    {should|will|to|*'ll} {receive|get|have} {it|them|your order|your package|your parcel|your items},
    expect {it|delivery|your order|your package|your parcel}, is {now|} {expected|due},
    {try|attempt} {again|delivery|to deliver}, redeliver*, {on its|on the} way to you for, be {there|at your door},
    {should|will} be with you, {is|are} expected to arrive, look for it, be with you, {have|get} it {with|to} you,
    see you, {aim|aiming|plan|planning|expect|expects|expecting|hope|due} to {deliver|have|get|bring},
    {will|*'ll} {bring|drop off|land|show up|turn up|be in your}, on your doorstep, {at|to} your door,
    delivery {for|on|by|due}, {will|should} {reach|come}, landing, expect them, next attempt,
    {dropping|drop} {it|them|your *} off, bringing, {is|are} {scheduled|planned|booked} for,
    {coming|heading|headed} your way`);
export const handovers = phrases(`
    {once|when|as soon as} {we've got|we have|we've received|we receive|we get} {it|them|your parcel|your package}`);
export const otherDays = phrases(`
    previously, previous, originally, original, was, were, instead of, rather than,
    {shipped|dispatched|despatched|sent|posted|ordered|placed|collected|left|ship|ships|dispatch|picked up}, order date,
    ship date, until, since, return, returns, hold, held, missed, tried, attempted, refund,
    {ships|shipping|dispatch|despatch|release|purchase|payment|pickup|pick-up|collection} {date|by|on}, label created,
    as of, {last|} updated on, in transit since, earliest`);
export const undated = phrases(`
    {arriving|expected|coming} soon, awaiting from sender, outbound, expected {1-2 days|this week|later}`);
export const noParcels = phrases(`no {packages|parcels|deliveries|shipments}, 0 {item|items|packages|parcels}`);
export const slotLabels = phrases(`
    {delivery|arrival} {time|window|slot}, time {slot|window}, timeslot, estimated time`);
export const slotEndLeads = phrases(`by, before, until`);
export const shipped = phrases(`
    shipped, dispatched, despatched, on {its|the|their} way, in transit, has been sent, we've sent, we've got your,
    en route, left {our|the} {warehouse|facility|building}, {headed|heading|coming} your way, in the {mail|post},
    on the move`);
export const delayed = phrases(`
    delayed, delay, running late, rescheduled, later than, {missed|tried to deliver}, {delivery|shipment} exception`);
export const outForDelivery = phrases(`
    out for delivery, on {the|our|a} {delivery|} {vehicle|van|truck} for delivery, on board {for delivery|with},
    {driver|courier} is on {the|his|her|their} {way|road}, {in|within} the next {few|2|3|4|5|two|three} hours,
    {stops|minutes} away, on {vehicle|truck|van} for delivery, {loaded|is} {on|onto} {the|our|a} {van|vehicle|truck},
    with {the|your|our|a} {local|} {*|} {driver|courier} for delivery, you're {next|the next stop},
    out {with|on} {the|our|a} {courier|driver|van}, onboard for delivery,
    driver is {getting close|nearby|almost there|approaching|arriving soon}`);
export const delivered = phrases(`
    {has|have|*'s} {now|just|} been {successfully|safely|} delivered, {was|were} {just|successfully|safely|} delivered,
    {we|we've|we have|successfully|has|have} delivered, {package|parcel|order|shipment|item|items} {is|} delivered,
    {has|have} {just|} arrived, delivery {complete|completed}, {package|parcel|order|shipment} arrived,
    {was|has been|we've|we have} left {at|in|with|on|by}, signed for by, {package|parcel|order|delivery} is here,
    {was|has been} dropped off at your, {you|you've|you have} {collected|picked up} your,
    {thanks|thank you} for {collecting|picking up}`);
export const deliveredLabels = phrases(`delivered`);
export const depots = phrases(`
    to {the|our|a} {carrier|courier|shipping}, depot, hub, facility, warehouse, sorting,
    {distribution|delivery|service} {centre|center|office}, country, customs, in the uk, post office`);
export const waiting = phrases(`
    ready {for|to} {pickup|pick up|pick-up|collection|collect|be collected|be picked up},
    {waiting|available} {for|to|for you to} {pickup|pick up|pick-up|collection|collect|be collected},
    awaiting collection {at|from}, {can|may} now {collect|pick up},
    waiting {for you|} {at|in} {the|a|your|our} {*|} {locker|post office|store|shop|pickup point}`);
export const pickupPlaces = phrases(`
    locker, lockers, store, *shop, post office, delivery office, point, depot, branch, counter,
    {pickup|pick-up|collection} {location|code|address|pin}`);
export const cancelled = phrases(`{we|we've|we have} {cancelled|canceled}, had to cancel`);
export const cancelledLabels = phrases(`cancelled, canceled`);
export const caveats = phrases(`
    {item|items|item(s)|product|products} {in|from|of|on}, {item|items|item(s)} {was|were|has been|have been|} cancel*,
    {from|in|part of|some of|rest of} {your|this|the|} order, partial*, partly,
    {return|refund|payment|pickup|collection|request|change|changes} {for|of|to|on} {your|} order,
    {return|refund|payment|request} {was|has been|} cancel*, by {the|our|a} {courier|carrier|driver}, almost, nearly,
    soon, getting, replaced, {previous|original|duplicate} order`);
export const trackingLabels = phrases(`
    tracking {number|numbers|no|nr|id|ids|code|reference|ref|#|info|information|details}, tracking, tracking#,
    {waybill|air waybill|airway bill|awb|consignment|parcel|package|article|barcode} {number|no|id|#}, waybill, awb,
    track {and|&} trace {code|number|}, shipment {number|id|no}, track, {connote|pro|docket} {number|no},
    {parcel|shipment|consignment} {reference|code}, trackid, track-id, track id`);
export const vagueTrackingLabels = phrases(`
    package, parcel, shipment, consignment, pin, track {your|this|my} {parcel|package|order|shipment|delivery|item},
    your reference number, {shipping|delivery} {number|reference}, item reference`);
export const orderLabels = phrases(`order {number|no|nr|id|ref|reference|#}, order#, order`);
export const shopLabels = phrases(`
    {package|packages|parcel|shipment|delivery|order|item} from, from, sender, shipper, sent by, shipped by`);
