import { phrases } from '../words';

export const titles = phrases(`
    faktura, faktury, fakturę, fakturze, e-faktura, efaktura, rachunek, rachunku,
    przypomnienie o {płatności|zapłacie|terminie}, wezwanie do zapłaty, termin* płatności, zaległ*,
    {nadchodząca|zbliżająca się} płatność, odnowienie, polecenie zapłaty, e-faktur*, efaktur*, {nowy|twój} rachunek,
    nota {obciążeniowa|odsetkowa}, rozliczeni*, płatność {odrzucona|nieudana}, składk*, proforma,
    termin* {raty|składki}`);
export const charges = phrases(`
    płatnoś*, subskrypcj*, abonament*, składk*, rata, czynsz, faktur*, rachun*, polis*, opłat*`);
export const otherTitles = phrases(`
    faktura korygująca, korekta, nota kredytowa, zwrot*, oferta, wycena, automatyczna odpowiedź`);
export const adverts = phrases(`oszczędź, rabat*, wygraj`);
export const purchases = phrases(`
    zamówieni*, rezerwacj*, bilet*, zakup*, podróż*, promocj*, newsletter, potwierdzenie zamówienia`);
export const cards = phrases(`kart*, blik, gotówk*`);
export const receiptTitles = phrases(`paragon`);
export const receipts = phrases(`
    potwierdzenie {płatności|wpłaty|zapłaty}, {otrzymaliśmy|zaksięgowaliśmy} {twoją|} {płatność|wpłatę},
    dziękujemy za {wpłatę|płatność|dokonanie płatności|opłacenie},
    {płatność|wpłata} {została|} {przyjęta|zaksięgowana|zrealizowana|otrzymana}`);
export const settled = phrases(`
    {została|jest|już} {opłacona|zapłacona|uregulowana}, faktura {opłacona|zapłacona},
    zapłacono {kartą|gotówką|przelewem|w całości}`);
export const credits = phrases(`zwrócimy, do zwrotu`);
export const paidStamps = phrases(`zapłacono, opłacona, opłacono`);
export const balanceLabels = phrases(`{pozostało|pozostaje} do zapłaty, saldo do zapłaty`);
export const debtLabels = phrases(`zadłużenie`);
export const amountDueLabels = phrases(`
    {kwota|razem|łącznie|suma|należność|} do zapłaty, należność, kwota płatności, należność ogółem, do uregulowania,
    kwota do wpłaty`);
export const statementLabels = phrases(`nowe saldo`);
export const minimums = phrases(`minimaln*`);
export const billTotalLabels = phrases(`{kwota|wartość|suma} {faktury|rachunku}`);
export const totalLabels = phrases(`razem, suma, łącznie, ogółem, {wartość|kwota} brutto`);
export const amountLabels = phrases(`kwota, ile, cena, wartość, składka, czynsz, abonament`);
export const arrearsLabels = phrases(`{kwota|} zaległości`);
export const amountPaidLabels = phrases(`zapłacono, wpłacono, kwota wpłaty, zaliczka`);
export const otherAmounts = phrases(`
    netto, {kwota|suma} vat, minimaln*, poprzedni*, odsetki, rabat*, nadpłata, kapitał, oszczędz*, ostatni*, vat`);
export const dueDateLabels = phrases(`
    termin* {płatności|zapłaty}, {płatne|płatna|zapłać|opłać|zapłaty|płatność} do, termin, do kiedy,
    {wpłatę|wpłaty|uregulować|opłacić|zapłacić} do, termin wpłaty, data wymagalności, w terminie do`);
export const vagueDueDateLabels = phrases(`termin, do kiedy`);
export const collectionDateLabels = phrases(`data {obciążenia|pobrania|odnowienia}`);
export const paymentDateLabels = phrases(`data płatności`);
export const issueDateLabels = phrases(`data {wystawienia|faktury|}, wystawiona`);
export const renewals = phrases(`odnowi*, okres próbny, następna płatność`);
export const otherDays = phrases(`
    z dnia, wystawion*, okres*, od, poprzedni*, następna faktura, ważn*, anulowania, anulacji, rezygnacji, odwołania`);
export const dayLeads = phrases(`do, dnia, dniu, upływa, upłynął, mija, minął, w`);
export const deadlines = phrases(`do`);
export const termLeads = phrases(`w ciągu, w terminie, za, termin płatności, termin płatności:`);
export const termUnits = phrases(`dni`);
export const weeks = phrases(`tygodnia, tygodni`);
export const termTrails = phrases(`od daty wystawienia`);
export const termCounts = phrases(`dwóch=2, trzech=3, siedmiu=7, czternastu=14, trzydziestu=30`);
export const atOnce = phrases(`płatne {natychmiast|od razu}`);
export const discounts = phrases(`skonto, rabat*`);
export const demands = phrases(`
    do zapłaty, termin* {płatności|zapłaty}, zapłać, opłać,
    {prosimy o|dokonaj|dokonanie} {wpłat*|zapłat*|płatnoś*|przelew*|uregulowanie|opłacenie}, ureguluj, nieopłacon*,
    zaległ*, płatn{e|a} do, {zapłacić|opłacić|uregulować}, nieuregulowan*`);
export const collections = phrases(`
    {zostanie|będzie} {automatycznie|} {pobran*|obciążon*|odnowion*}, pobierzemy, obciążymy, poleceni* zapłaty,
    odnowi się`);
export const enrolments = phrases(`włącz, aktywuj, ustaw`);
export const paying = phrases(`zapła*, opła*, wpła*, płatnoś*, ureguluj*, przelew*, przelać`);
export const referenceLabels = phrases(`{numer|nr} {faktury|dokumentu}, {faktura|faktury|fakturę} {vat|} {nr|numer|}`);
export const accountLabels = phrases(`{numer|nr|identyfikator} {klienta|umowy|abonenta|konta klienta|płatnika}`);
export const payeeLeads = phrases(`od firmy`);
export const payersAccountLeads = phrases(`bank`);
