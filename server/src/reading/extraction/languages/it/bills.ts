import { phrases } from '../words';

export const titles = phrases(`
    fattura, fatture, bolletta, {avviso|promemoria|sollecito|richiesta} {di|} {pagamento|scadenza|addebito}, sollecito,
    estratto conto, {pagamento|rata|premio} in {scadenza|sospeso}, prossimo {addebito|pagamento}, rinnovo,
    conto telefonico, {tuo|suo|nuovo} conto, parcella, avviso di parcella, proforma, {tua|sua|prossima} rata,
    pagamento {non riuscito|rifiutato}, quota {associativa|annuale}, avviso {tari|pagopa|bonario}`);
export const charges = phrases(`
    pagamento, abbonamento, rata, canone, affitto, polizza, conto, fattura, bolletta, premio, quota`);
export const otherTitles = phrases(`
    nota {di|} credito, rimborso, preventivo, storno, busta paga, documento di trasporto, risposta automatica`);
export const adverts = phrases(`risparmia, sconto, vinci, {bolletta|fattura} potrebbe, attiva ora`);
export const purchases = phrases(`
    ordine, prenotazione, bigliett*, acquisto, viaggio, offert*, saldi, newsletter, conferma {d'|}ordine`);
export const cards = phrases(`carta di {credito|debito}, contanti, contrassegno`);
export const receiptTitles = phrases(`ricevuta`);
export const receipts = phrases(`
    conferma {di|del|} pagamento, pagamento {ricevuto|confermato|effettuato|riuscito|completato|avvenuto},
    ricevuto il {tuo|suo|} pagamento, grazie per il {tuo|suo|} pagamento, {è stato|abbiamo} addebitato,
    pagamento {è|} andato a buon fine, pagamento è stato {effettuato|eseguito|completato|ricevuto}`);
export const settled = phrases(`
    {è stata|già|risulta} {pagata|saldata}, {fattura|bolletta} {pagata|saldata|quietanzata},
    {pagato|pagata} {con|il|tramite}, {stato|stato:} {pagato|pagata}`);
export const credits = phrases(`{sarà|verrà} {rimborsat*|accreditat*}, a {tuo|suo} credito`);
export const paidStamps = phrases(`pagato, pagata`);
export const balanceLabels = phrases(`{importo|saldo} residuo, residuo {da pagare|}, saldo {da pagare|dovuto}`);
export const debtLabels = phrases(`debito residuo`);
export const amountDueLabels = phrases(`
    {totale|importo|netto} {totale|} {da pagare|a pagare|dovuto|da versare|da addebitare}, da pagare,
    quanto {devo|devi|} pagare, {importo|totale} {addebito|in scadenza}, pagherai, somma dovuta`);
export const statementLabels = phrases(`nuovo saldo`);
export const minimums = phrases(`minimo`);
export const billTotalLabels = phrases(`{totale|importo} {totale|} {della|} {fattura|bolletta}, totale documento`);
export const totalLabels = phrases(`{importo|} totale, totale complessivo`);
export const amountLabels = phrases(`importo, prezzo, quanto, quanto pago`);
export const arrearsLabels = phrases(`importo scaduto, arretrat*`);
export const amountPaidLabels = phrases(`{importo|totale|già} {pagato|versato}, acconto`);
export const otherAmounts = phrases(`
    minimo, precedent*, imponibile, iva esclusa, {totale|importo} {iva|imposta}, parziale, subtotale, mora, interessi,
    commission*, sconto, risparmi*, capitale, ultima, iva, imposta, unitario`);
export const dueDateLabels = phrases(`
    {data di|data|} scadenza {pagamento|del pagamento|}, scade, scadrà, scaduta,
    {da pagare|pagare|pagabile|pagamento|paga} entro, termine di pagamento, scadenze, entro quando, quando scade,
    {saldare|versare|versamento} entro, scad, entro il`);
export const vagueDueDateLabels = phrases(`entro {il|quando}`);
export const collectionDateLabels = phrases(`data {di|dell'|} addebito, data di rinnovo, addebito {il|previsto}`);
export const paymentDateLabels = phrases(`data {di|del} pagamento`);
export const issueDateLabels = phrases(`data {di emissione|emissione|fattura|documento|}, emessa il`);
export const renewals = phrases(`rinnov*, prova, prossimo {addebito|pagamento}`);
export const otherDays = phrases(`
    emessa, fattura del, bolletta del, periodo, dal, precedent*, prossima {fattura|bolletta}, valid*, offerta,
    cancellazione, annullamento, disdetta`);
export const dayLeads = phrases(`il, entro, al, giorno, data, l', scade`);
export const deadlines = phrases(`entro`);
export const termLeads = phrases(`entro, a, tra, fra`);
export const termUnits = phrases(`giorni, gg`);
export const weeks = phrases(`settimana, settimane`);
export const termTrails = phrases(`{dalla|} data fattura, d.f`);
export const termCounts = phrases(`due=2, sette=7, dieci=10, quindici=15, trenta=30, sessanta=60`);
export const atOnce = phrases(`rimessa diretta, vista fattura, pagamento immediato`);
export const discounts = phrases(`sconto`);
export const demands = phrases(`
    scade, scadrà, scadenza, scadut*, da {pagare|saldare|versare}, {pagare|pagarla|saldare|versare|paga} {entro|la|il},
    {effettuare|effettua|provvedere al} {il|} pagamento, insolut*, dovuto, {termini|condizioni} di pagamento,
    regolarizzare, sospeso, {risulta|risultano} {ancora|} {non pagat*|da saldare}`);
export const collections = phrases(`
    {sarà|verrà|saranno|verranno} {automaticamente|} {addebitat*|prelevat*|rinnovat*}, addebiteremo,
    addebito {diretto|automatico|avverrà|sul|su}, domiciliazione, si rinnoverà, l'addebito, procederemo all'addebito,
    preleveremo`);
export const enrolments = phrases(`attiva, attivi, attivare, passa a*`);
export const paying = phrases(`pagar*, pagher*, pagamento, saldare, versare, addebit*`);
export const referenceLabels = phrases(`
    {numero|n|n.|nr|nr.|n°} {della|di|} {fattura|bolletta|documento}, {fattura|bolletta} {n|nr|n°|numero|}`);
export const accountLabels = phrases(`{codice|numero|n.|n°} {cliente|contratto|utenza|polizza}`);
export const payeeLeads = phrases(`da parte di`);
export const payersAccountLeads = phrases(`banca`);
