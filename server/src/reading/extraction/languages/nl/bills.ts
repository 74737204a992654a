import { phrases } from '../words';

export const titles = phrases(`
    *factuur, facturen, *rekening, *nota, betalingsherinnering, herinnering, aanmaning, betaalverzoek, *incasso,
    openstaand*, termijnbedrag, aanslag, verlenging, *afrekening, contributie, premie,
    {incasso|betaling} {mislukt|niet gelukt}, vooraankondiging, betaling {staat open|verwacht},
    {niet|vergeten} te betalen`);
export const charges = phrases(`
    betaling, abonnement, premie, huur, contributie, lidmaatschap, *factuur, *rekening, *nota, *bedrag, verzekering`);
export const otherTitles = phrases(`
    credit{nota|factuur}, terugbetaling, offerte, pakbon, loonstrook, automatisch antwoord`);
export const adverts = phrases(`bespaar, korting, win, stap {nu|} over`);
export const purchases = phrases(`
    bestelling, orderbevestiging, boeking, reservering, ticket*, reis, aanbieding*, nieuwsbrief`);
export const cards = phrases(`ideal, creditcard, bancontact, contant`);
export const receiptTitles = phrases(`betaalbewijs, kwitantie`);
export const receipts = phrases(`
    betaalbevestiging, betalingsbevestiging, betaling {is|} {ontvangen|gelukt|geslaagd|verwerkt},
    {bedankt|dank} voor {je|uw|de|jouw} betaling, {is|hebben we} afgeschreven`);
export const settled = phrases(`
    {is|reeds|al} {betaald|voldaan}, {betaald|voldaan} {via|met|op|per}, {status|status:} betaald,
    niets {meer|} te betalen`);
export const credits = phrases(`
    {krijg je|krijgt u|je krijgt|u krijgt} geld terug, storten {we|wij}, terug te ontvangen`);
export const paidStamps = phrases(`betaald, voldaan`);
export const balanceLabels = phrases(`
    {openstaand|openstaande|resterend|resterende} {bedrag|saldo}, nog te {betalen|voldoen}, restbedrag, openstaand`);
export const debtLabels = phrases(`restschuld`);
export const amountDueLabels = phrases(`
    {totaal|} te {betalen|voldoen} {bedrag|}, verschuldigd bedrag, incassobedrag, bij te betalen,
    {betaal je|betaalt u|je betaalt|u betaalt}, te incasseren, af te schrijven`);
export const statementLabels = phrases(`nieuw saldo`);
export const minimums = phrases(`minimum*, minimaal`);
export const billTotalLabels = phrases(`factuur{bedrag|totaal}, totaal factuur*, notabedrag`);
export const totalLabels = phrases(`totaal, totaalbedrag, eindtotaal`);
export const amountLabels = phrases(`bedrag, prijs, termijnbedrag, maandbedrag, premie, huur, contributie`);
export const arrearsLabels = phrases(`achterstand, achterstallig bedrag`);
export const amountPaidLabels = phrases(`{reeds|al|totaal|} betaald, aanbetaling`);
export const otherAmounts = phrases(`
    excl, exclusief, ex, subtotaal, {totaal|bedrag} btw, btw-bedrag, minimum*, vorige, *kosten, rente, korting,
    bespaar*, tegoed, terug, btw, grondslag, voorkom, extra *kosten`);
export const dueDateLabels = phrases(`
    verval{datum|dag}, vervalt, uiterste betaaldatum, {betalen|betaal|te voldoen|betaling} {voor|uiterlijk},
    betaaltermijn, betalingstermijn, {betalen|betaald|voldaan|overmaken} {vóór|uiterlijk}, uiterste {datum|betaaldag},
    uiterlijk betalen`);
export const vagueDueDateLabels = phrases(`uiterste datum`);
export const collectionDateLabels = phrases(`incassodatum, afschrijfdatum, {datum|} afschrijving, incasso {op|rond}`);
export const paymentDateLabels = phrases(`betaaldatum`);
export const issueDateLabels = phrases(`factuurdatum, notadatum, datum`);
export const renewals = phrases(`verleng*, proef*, volgende {betaling|incasso}`);
export const otherDays = phrases(`
    factuur van, d.d, periode, sinds, vorige, volgende factuur, verstuurd, geldig, verwerkt, annuler*`);
export const dayLeads = phrases(`op, voor, uiterlijk, rond, omstreeks, per, tot`);
export const deadlines = phrases(`vóór, uiterlijk`);
export const termLeads = phrases(`binnen, over, betaaltermijn, betaaltermijn:, betalingstermijn, betalingstermijn:`);
export const termUnits = phrases(`dagen`);
export const weeks = phrases(`week, weken`);
export const termTrails = phrases(`netto, na factuurdatum`);
export const termCounts = phrases(`een=1, twee=2, zeven=7, acht=8, tien=10, veertien=14, dertig=30`);
export const atOnce = phrases(`{direct|per omgaande} te {betalen|voldoen}`);
export const discounts = phrases(`*korting`);
export const demands = phrases(`
    te {betalen|voldoen}, betaal, over te maken, overmaken, maak het, vervalt, vervallen, verlopen, verval{datum|dag},
    openstaand*, staat {nog|} open, {betaal|betalings}termijn, verschuldigd, graag ontvangen, ontvangen {we|wij} graag,
    bijbetalen, bij te betalen, {moet|dient} {*|} betalen, verzoeken {u|je|wij|we}, nog niet {betaald|voldaan},
    {we|wij} ontvangen {dit|het} {bedrag|} graag`);
export const collections = phrases(`
    afgeschreven, geïncasseerd, schrijven {we|wij}, {we|wij} schrijven, incasseren, {automatische|via|per} incasso,
    automatisch verlengd, afschrijven, incasseert`);
export const enrolments = phrases(`aanmelden, instellen, kies voor, stap over`);
export const paying = phrases(`betaal*, betalen, betaling, voldoen, afschrijv*, incasso, betaalkenmerk`);
export const referenceLabels = phrases(`{factuur|nota}{nummer|nr}, factuur {nr|nummer|}`);
export const accountLabels = phrases(`{klant|debiteur|debiteuren|contract|relatie|polis}{nummer|nr}`);
export const payeeLeads = phrases(`namens`);
export const payersAccountLeads = phrases(`bank`);
