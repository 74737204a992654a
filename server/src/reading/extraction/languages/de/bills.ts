import { phrases } from '../words';

export const titles = phrases(`
    *rechnung*, zahlungserinnerung, mahnung, zahlungsaufforderung, zahlungsavis, *lastschrift*, vorabankündigung,
    vorabinformation, abbuchung, *abschlag*, *bescheid, offener betrag, offene {forderung|posten|zahlung},
    {zahlung|beitrag|rate|miete} {ist|wird|} fällig, {anstehende|bevorstehende|ausstehende|nächste} zahlung,
    verlängert sich, fällig, vorkasse, honorarnote, *beitrag*, *beiträge, *abrechnung, zahlungsinformation*,
    zahlungshinweis, zahlschein, vorschreibung, letzte erinnerung, *verlängerung, liquidation`);
export const charges = phrases(`
    zahlung, *beitrag, abo, abonnement, mitgliedschaft, miete, rate, vertrag, konto, *beiträge, *rechnung, prämie,
    abschlag, versicherung`);
export const otherTitles = phrases(`
    *gutschrift, storno*, rechnungskorrektur, korrekturrechnung, *erstattung, angebot, kostenvoranschlag, lieferschein,
    {gehalts|lohn}abrechnung, kontoauszug, umsatz*, preis{anpassung|änderung|erhöhung}, zählerstand,
    automatische antwort, abwesenheit*, unzustellbar`);
export const adverts = phrases(`
    sparen, spare, rabatt, gewinnen, wechseln, nur heute, ab nur, rechnung könnte, jetzt wechseln, neukunden`);
export const purchases = phrases(`
    *bestellung, bestellbestätigung, auftragsbestätigung, *buchung, buchungsbestätigung, reservierung*, ticket*,
    fahrkarte, reise, newsletter, versandbestätigung`);
export const cards = phrases(`kreditkarte, sofortüberweisung, barzahlung, ec-karte`);
export const receiptTitles = phrases(`quittung, zahlungsbeleg`);
export const receipts = phrases(`
    zahlungsbestätigung, zahlungseingang, zahlung {ist|war|} {erhalten|eingegangen|erfolgreich},
    zahlung ist bei uns eingegangen, {dank|danke} für {ihre|deine|die} zahlung,
    {wurde|haben wir} {erfolgreich|} {abgebucht|eingezogen|belastet}`);
export const settled = phrases(`
    dankend erhalten, {bereits|vollständig|wurde|ist} {bezahlt|beglichen|gezahlt}, bezahlt {per|mit|am|via|über},
    {status|status:} bezahlt, {bereits|wurde} {per|mit|über|via} * {bezahlt|beglichen},
    zahlung {erfolgte|bereits erfolgt}, {betrag|zahlung} {dankend|bereits} erhalten,
    nichts mehr {zu zahlen|überweisen}, sie haben {*|} {*|} {gezahlt|bezahlt}`);
export const credits = phrases(`
    gutgeschrieben, erstatten wir, wir erstatten, überweisen wir, wir überweisen,
    {ihr|dein} guthaben {beträgt|von|in höhe}`);
export const paidStamps = phrases(`bezahlt, beglichen`);
export const balanceLabels = phrases(`
    restbetrag, {offener|ausstehender|verbleibender} {betrag|rechnungsbetrag|gesamtbetrag|saldo},
    noch {zu zahlen|offen|zu zahlender betrag}, gesamtforderung, offene {forderung|summe},
    {verbleibende|restliche} forderung, restforderung, restzahlung, offener posten,
    offenen {betrag|rechnungsbetrag|gesamtbetrag}`);
export const debtLabels = phrases(`restschuld, restsaldo`);
export const amountDueLabels = phrases(`
    zahlbetrag, zahlungsbetrag, {zu zahlender|fälliger|zu überweisender} {betrag|gesamtbetrag|rechnungsbetrag},
    zu zahlen, nachzahlung, nachzahlungsbetrag, {abbuchungs|lastschrift|überweisungs|einzugs}betrag,
    {total|betrag} zu unseren gunsten, {einzuziehender|abzubuchender|fälliger} *betrag, fällige summe,
    forderungsbetrag, zahlsumme`);
export const statementLabels = phrases(`neuer saldo`);
export const minimums = phrases(`mindest*`);
export const billTotalLabels = phrases(`
    {rechnungs|rechnungsend|rechnungsgesamt}betrag, rechnungssumme, rechnungstotal`);
export const totalLabels = phrases(`{gesamt|end|brutto}{betrag|summe|preis}, gesamt, summe, brutto`);
export const amountLabels = phrases(`betrag, {jahres|monats|}beitrag, abschlag, preis, *beitrag, prämie, miete`);
export const arrearsLabels = phrases(`rückstand, zahlungsrückstand`);
export const amountPaidLabels = phrases(`
    {bereits|} {gezahlt|bezahlt}, {gezahlter|bezahlter} betrag, anzahlung*, erhaltene zahlungen`);
export const otherAmounts = phrases(`
    netto, nettobetrag, ohne {mwst|ust}, exkl, zzgl, mindest*, zwischensumme, *gebühr, *gebühren, *zinsen, rabatt,
    skonto, guthaben, letzte*, vorherige*, alter, bisherige*, sparen, bonus, steuerbetrag, positionen, ursprüngliche*,
    mwst, ust, mehrwertsteuer, umsatzsteuer, steuer, zuschläge, abschläge, positionssumme, einzelpreis, übertrag,
    stammkapital, *spesen, {mahn|versand|inkasso}kosten, *steuer`);
export const dueDateLabels = phrases(`
    fällig, fälligkeit, fälligkeitsdatum, fälligkeitstermin, zahlbar bis, zahlungsziel, zahlungsfrist, zahlungstermin,
    zu zahlen bis, zahlung bis, {zahlen|bezahlen|überweisen} bis, zahlungseingang bis, frist, fälligkeitstag,
    netto bis, valuta, tage {netto|ohne abzug}`);
export const vagueDueDateLabels = phrases(`frist`);
export const collectionDateLabels = phrases(`
    abbuchung, abbuchungs{datum|termin|tag}, einzug, einzugs{datum|termin}, lastschrift am, belastungsdatum,
    lastschrift{datum|termin}, abgebucht am, verlängerung am`);
export const paymentDateLabels = phrases(`zahlungsdatum, nächste zahlung, zahlung`);
export const issueDateLabels = phrases(`rechnungsdatum, belegdatum, ausstellungsdatum, datum, vom`);
export const renewals = phrases(`verlänger*, testphase, probe*, nächste {abrechnung|zahlung|abbuchung}`);
export const otherDays = phrases(`
    vom, seit dem, letzte*, ursprünglich*, erstellt, ausgestellt, *zeitraum, gültig, stand, berücksichtigt,
    zahlungseingänge, kündigen, nächste rechnung, {bestell|liefer|leistungs|auftrags}datum, storn*`);
export const dayLeads = phrases(`am, bis, zum, ab, dem, den, spätestens, seit`);
export const deadlines = phrases(`bis, spätestens, zum`);
export const termLeads = phrases(`
    innerhalb, innerhalb von, innerhalb der nächsten, binnen, in, zahlungsziel, zahlungsziel:, zahlungsbedingungen,
    zahlungsbedingungen:, zahlbar, innert, innerhalb *`);
export const termUnits = phrases(`tagen, tage, kalendertagen`);
export const weeks = phrases(`woche, wochen`);
export const termTrails = phrases(`{rein|} netto, ohne abzug, {nach|ab} rechnungsdatum`);
export const termCounts = phrases(`
    einer=1, zwei=2, drei=3, vier=4, sieben=7, acht=8, zehn=10, vierzehn=14, dreißig=30`);
export const atOnce = phrases(`sofort {fällig|zahlbar|ohne abzug}, {zahlbar|fällig|fällig:} sofort`);
export const discounts = phrases(`skonto`);
export const demands = phrases(`
    fällig, überfällig, zahlbar, überweisen, überweise, begleichen, begleiche, {zahlen|bezahlen} sie,
    bitte {zahle|bezahle}, zu {zahlen|bezahlen}, {noch|ist|steht} {offen|aus}, offene*, ausstehend*, zahlungsziel,
    zahlungsbedingung*, um {zahlung|überweisung|ausgleich}, bezahle, zahle, ausgleichen, nachzahlen, zahlungsfrist,
    {keinen|kein} zahlungseingang, entrichten, ohne abzug`);
export const collections = phrases(`
    buchen wir, wir buchen, ziehen wir, wir ziehen, abgebucht, eingezogen, abbuchen, einziehen, belasten wir,
    wir belasten, {per|mittels|zahlungsart|zahlungsart:} {lastschrift|sepa-lastschrift|bankeinzug}, abbuchung erfolgt,
    verlängert sich, bucht`);
export const enrolments = phrases(`einrichten, erteilen, umstellen, wechseln`);
export const paying = phrases(`zahl*, bezahl*, überweis*, abbuch*, bucht, buchen, einzug`);
export const referenceLabels = phrases(`
    rechnungs{nummer|nr|-nr|-nummer}, rechnung {nr|nummer}, beleg{nummer|nr}, rechnung`);
export const accountLabels = phrases(`
    {kunden|vertrags|vertragskonto|kundenkonto|mitglieds|versicherungs|buchungskonto}{nummer|nr|-nr}, vertragskonto,
    kundenkonto, {beitrags|police|policen|mandats}{nummer|nr}`);
export const payeeLeads = phrases(`von`);
export const payersAccountLeads = phrases(`bank`);
