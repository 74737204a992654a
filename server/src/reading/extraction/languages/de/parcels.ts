import { phrases } from '../words';

export const things = phrases(`
    *paket, paket*, bestellbestätigung, pakete, päckchen, *sendung, sendungen, lieferung, bestellung, artikel,
    zustellung, ware, versand*, spedition`);
export const otherTitles = phrases(`
    stornierung, zur abholung, bewerten, bewertung, warenkorb, verkauft, liegt {*|} {in der|im|bereit}, abholen,
    abholung`);
export const returns = phrases(`retoure, retouren, rücksendung, rückgabe, *erstattung, *erstattet`);
export const journeys = phrases(`abfahrt, abflug, fahrkarte, reisende*, anreise, techniker, restaurant, dein essen`);
export const offers = phrases(`
    {jetzt|heute} bestellen, bestellen sie bis, bestelle bis, bei bestellung bis, {kostenloser|gratis} versand,
    versandkostenfrei`);
export const asides = phrases(`
    wählen, wähle, ändern, änderung*, umleiten, abholen, stornieren, widerruf*, rückgabe, gültig, aktion, erreichbar,
    erreichen {sie|uns}, kundenservice, zahlung, zahlbar, fällig, abgebucht, bereit, abhol*, packstation, gelagert,
    lagerfrist, wunsch*, vorrätig, lieferbar, erstatt*, möglich, verfügbar, aktiv`);
export const arrivalLabels = phrases(`
    {voraussichtliche|geplante|erwartete|neue} {lieferung|zustellung|ankunft},
    {liefer|zustell|ankunfts}{termin|datum|tag},
    {zustellung|lieferung|ankunft} {am|voraussichtlich|bis|erfolgt|zwischen}, kommt`);
export const vagueArrivalLabels = phrases(`zustellung, lieferung, ankunft, voraussichtlich, lieferzeitraum`);
export const arrivals = phrases(`
    kommt, kommen, zugestellt, geliefert, ausgeliefert, zustellen, liefern, stellen wir, wir stellen, eintreffen,
    trifft, ankommen, bei {ihnen|dir}, erreicht, {erhalten sie|erhältst du}, zustellung, zustellversuch, eintrifft,
    ankommt, bringen, bringt, erwarte*, auslieferung, liefert`);
export const handovers = phrases(`
    {sobald|sofern|wenn} {wir es|wir das paket|wir die sendung|der versender|der absender}`);
export const otherDays = phrases(`
    ursprünglich*, bisher*, zuvor, vorher*, statt, anstatt, bestellung vom, bestellt, versandt, versendet, verschickt,
    wurde, haben, konnte*, übergeben, seit, {bestell|versand|rechnungs}datum, versand am, eingeliefert, abgeholt,
    stand`);
export const undated = phrases(`in kürze, demnächst`);
export const noParcels = phrases(`keine {pakete|sendungen}`);
export const slotLabels = phrases(`{zustell|liefer|}zeitfenster, {zustell|liefer}zeit`);
export const slotEndLeads = phrases(`bis, vor`);
export const shipped = phrases(`versandt, versendet, verschickt, unterwegs, auf dem weg, versandbestätigung`);
export const delayed = phrases(`verspätet, verspätung, verzögert, verzögerung, verschoben, verschiebt`);
export const outForDelivery = phrases(`
    in {der|} zustellung, im zustellfahrzeug, in das zustellfahrzeug,
    {zusteller|fahrer|bote} ist {unterwegs|auf dem weg},
    {ins|auf das|in ein} {zustellfahrzeug|fahrzeug} {geladen|verladen}, auf zustelltour,
    {gleich|in kürze|in wenigen minuten} zugestellt, minuten bei {ihnen|dir}, {wenige|noch *} stopps`);
export const delivered = phrases(`
    {wurde|wurden|ist} {soeben|heute|erfolgreich|gerade|} {zugestellt|geliefert|abgegeben|angekommen},
    erfolgreich zugestellt, {paket|sendung} {ist da|zugestellt}, liegt {am|im} {*|} {ablageort|briefkasten},
    liegt {bei|beim} {*|} nachbarn`);
export const deliveredLabels = phrases(`zugestellt, geliefert, abgegeben, abgelegt`);
export const depots = phrases(`*zentrum, depot, zoll, zielland`);
export const waiting = phrases(`
    abholbereit, zur abholung bereit, bereit zur abholung, wartet auf {ihre|deine|die|} abholung,
    kann {jetzt|ab sofort} abgeholt werden, liegt {*|} {in der|im} {packstation|filiale|paketshop|paketstation}`);
export const pickupPlaces = phrases(`*station, *filiale, *shop, abhol{ort|code|punkt}, markt`);
export const cancelled = phrases(`mussten {*|} {*|} {*|} stornieren`);
export const cancelledLabels = phrases(`storniert, annulliert`);
export const caveats = phrases(`
    artikel, position*, teil*, retoure*, rücksendung, zahlung, storniert werden, bald, in kürze, demnächst`);
export const trackingLabels = phrases(`
    {sendungs|paket|tracking|sendungsverfolgungs|paketschein|verfolgungs|frachtbrief}{nummer|nr|-nummer|-nr|-id|code},
    sendungsverfolgung, {sendungs|paket}-{id|nr|nummer}, {sendung|paket} {nr|mit der nummer}`);
export const vagueTrackingLabels = phrases(`paket, sendung`);
export const orderLabels = phrases(`{bestell|auftrags}{nummer|nr|-nr}, bestellung {nr|}`);
export const shopLabels = phrases(`{paket|sendung|bestellung|lieferung} von, absender, versender`);
