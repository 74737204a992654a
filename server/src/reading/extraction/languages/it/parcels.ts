import { phrases } from '../words';

export const things = phrases(`pacco, pacchi, ordine, spedizione, consegna, articolo, articoli, acquisto`);
export const otherTitles = phrases(`annullat*, cancellat*, recensione, valuta, carrello, in giacenza`);
export const returns = phrases(`reso, rimbors*`);
export const journeys = phrases(`volo, passegger*, treno, soggiorno, tecnico, ristorante`);
export const offers = phrases(`{ordina|acquista} {ora|oggi|entro|subito}, {spedizione|consegna} {gratuita|gratis}`);
export const asides = phrases(`
    modificare, scegli*, ritirare, annullare, reso, valid*, offerta, apert*, servizio clienti, pagamento, ritiro,
    giacenza, disponibile, rimbors*`);
export const arrivalLabels = phrases(`
    {consegna|arrivo} {prevista|previsto|stimata|stimato|programmata},
    data {prevista|stimata|} {di|} {consegna|arrivo} {prevista|stimata|}, arriverà, arriva, in arrivo,
    {sarà|verrà} consegnat*, consegna {il|entro|tra}`);
export const vagueArrivalLabels = phrases(`consegna, arrivo`);
export const arrivals = phrases(`
    arriva, arriverà, arriveranno, arrivare, in arrivo, {sarà|verrà|essere|saranno|verranno} consegnat*, consegneremo,
    consegnerà, riceverai, riceverà, consegna {è|avverrà|prevista}, in consegna, consegnar*, ricevere, arrivando,
    ricever*, consegniamo, recapit*, passerà`);
export const handovers = phrases(`appena lo riceviamo`);
export const otherDays = phrases(`
    precedentemente, in precedenza, inizialmente, anziché, invece {di|del}, ordine del, spedit*, effettuato, partit*,
    era, fino al, data {ordine|dell'ordine|di spedizione|spedizione}, affidat*, ritirat*, preso in carico`);
export const undated = phrases(`prossimamente`);
export const noParcels = phrases(`nessun pacco`);
export const slotLabels = phrases(`fascia oraria, orario {di consegna|previsto|}`);
export const slotEndLeads = phrases(`entro le, prima delle, entro`);
export const shipped = phrases(`spedito, spedita, in viaggio, in transito, partito, partita, affidato`);
export const delayed = phrases(`ritardo, ritardat*, posticipat*, riprogrammat*`);
export const outForDelivery = phrases(`in consegna, corriere {è in arrivo|sta arrivando}`);
export const delivered = phrases(`
    {è stato|è stata|sono stati|abbiamo} consegnat*, {pacco|ordine|spedizione} consegnat*, è {arrivato|arrivata},
    consegna {effettuata|avvenuta|completata}`);
export const deliveredLabels = phrases(`consegnato, consegnata`);
export const depots = phrases(`al {corriere|vettore}, filiale, centro, magazzino, dogana`);
export const waiting = phrases(`
    {pronto|pronta|disponibile} {per il|al} ritiro, {pronto|pronta} per essere ritirat*, ti aspetta {al|in|presso},
    {ora puoi|puoi già} ritirare`);
export const pickupPlaces = phrases(`punto, ufficio postale, negozio, filiale`);
export const cancelled = phrases(`abbiamo {annullato|cancellato}`);
export const cancelledLabels = phrases(`annullato, annullata, cancellato, cancellata`);
export const caveats = phrases(`
    articol*, prodott*, parte, parzial*, reso, pagamento, presto, a breve, sarà, {dal|del} corriere`);
export const trackingLabels = phrases(`
    {numero|codice|n.|n°} {di|della|} {tracciabilità|tracciamento|spedizione|tracking|ricerca}, lettera di vettura,
    spedizione {n|n°|numero}`);
export const vagueTrackingLabels = phrases(`pacco, spedizione`);
export const orderLabels = phrases(`{numero|n.|n°} {d'|dell'|di |}ordine, ordine {n|n°|nr|numero|}`);
export const shopLabels = phrases(`mittente, {spedito|spedita|inviato|inviata} da, pacco {di|da}`);
