import { phrases } from '../words';

export const titles = phrases(`
    facture, factures, avis {d'échéance|de prélèvement|de paiement|d'impôt}, échéance, rappel de paiement, relance,
    mise en demeure, prélèvement, appel de {cotisation|fonds|charges|loyer}, impayé*,
    paiement {à venir|en attente|en retard}, prochain paiement, renouvellement, relevé,
    {votre|de} {cotisation|loyer|mensualité|prime}, note d'honoraires, demande de {paiement|règlement}, échéancier,
    {échec|rejet} de {paiement|prélèvement}, solde à régler, somme à payer, avis de {taxe|cotisation|somme}`);
export const charges = phrases(`
    paiement, abonnement, cotisation, loyer, mensualité, contrat, compte, facture, prime, échéance, forfait`);
export const otherTitles = phrases(`
    avoir, note de crédit, remboursement, devis, bon de {commande|livraison}, bulletin de {paie|salaire},
    virement {reçu|émis}, évolution {de nos|des} tarifs, réponse automatique`);
export const adverts = phrases(`économisez, remise, promo*, gagnez, facture pourrait, souscrivez`);
export const purchases = phrases(`
    commande, réservation, billet*, voyage, séjour, offre*, soldes, newsletter, achat, confirmation de commande`);
export const cards = phrases(`carte {bancaire|bleue|de crédit}, cb, espèces`);
export const receiptTitles = phrases(`reçu de paiement, votre reçu, quittance`);
export const receipts = phrases(`
    confirmation de {votre|} {paiement|règlement},
    {paiement|règlement} {bien|} {reçu|accepté|confirmé|effectué|réussi}, reçu votre {paiement|règlement},
    merci {pour|de} votre {paiement|règlement}, a {bien|} été {prélevé*|débité*}`);
export const settled = phrases(`
    acquittée, {a été|a bien été|déjà|est} {payée|réglée},
    {payée|payé|réglée|réglé} {le|par carte|par cb|par paypal}, facture {payée|réglée}, rien à {payer|régler}`);
export const credits = phrases(`vous {sera|seront} {remboursé*|versé*}, en votre faveur`);
export const paidStamps = phrases(`payé, payée, réglée`);
export const balanceLabels = phrases(`{solde|reste|restant} {à payer|à régler|dû}, montant restant {dû|à payer|}`);
export const debtLabels = phrases(`capital restant dû`);
export const amountDueLabels = phrases(`
    {montant|total|net|somme} {total|ttc|} {à payer|à régler|dû|due|à prélever}, à payer, à régler,
    montant {du prélèvement|prélevé|de l'échéance}, {vous nous devez|vous devez}, montant exigible,
    {total|montant} à acquitter`);
export const statementLabels = phrases(`nouveau solde`);
export const minimums = phrases(`minimum`);
export const billTotalLabels = phrases(`{montant|total} {total|} {de la|de votre|} facture, montant facturé`);
export const totalLabels = phrases(`{montant|} total, total général, {total|montant} ttc`);
export const amountLabels = phrases(`montant, prix, somme, cotisation, loyer, mensualité`);
export const arrearsLabels = phrases(`arriéré*, montant impayé`);
export const amountPaidLabels = phrases(`{déjà|montant|total} {payé|réglé|versé}, acompte*`);
export const otherAmounts = phrases(`
    ht, h.t, hors {taxe|taxes|tva}, {total|montant} {tva|taxes}, dont, sous, minimum, précédent*, ancien, dernière,
    frais, pénalité*, indemnité, remise, escompte, capital, économi*, acompte, tva, unitaire`);
export const dueDateLabels = phrases(`
    {date d'|}échéance, date limite {de paiement|de règlement|},
    {à payer|à régler|payable|paiement|règlement} {avant|au plus tard|le|pour}, exigible, date d'exigibilité, due le,
    échéances, {régler|payer|réglée|payée|acquitter} {avant|au plus tard|d'ici}, date de {paiement|règlement} limite,
    limite de paiement`);
export const vagueDueDateLabels = phrases(`date limite`);
export const collectionDateLabels = phrases(`date {de|du} prélèvement, prélèvement, prélevé, prélevée`);
export const paymentDateLabels = phrases(`date de {règlement|paiement}`);
export const issueDateLabels = phrases(`date {de la facture|de facture|de facturation|d'émission|}, émise le`);
export const renewals = phrases(`renouvel*, essai, prochain {paiement|prélèvement}, prochaine échéance`);
export const otherDays = phrases(`
    facture du, émise, datée, éditée, établie, période, depuis, précédent*, prochaine facture, dernière, valable,
    en date, date de {commande|livraison}, annulation, annuler`);
export const dayLeads = phrases(`le, au, du, avant, d'ici, tard`);
export const deadlines = phrases(`avant, au plus tard, d'ici, jusqu'au`);
export const termLeads = phrases(`sous, à, dans les, dans un délai de, dans`);
export const termUnits = phrases(`jours`);
export const weeks = phrases(`semaine, semaines`);
export const termTrails = phrases(`net, nets, date de facture`);
export const termCounts = phrases(`deux=2, sept=7, huit=8, dix=10, quinze=15, trente=30, soixante=60`);
export const atOnce = phrases(`
    paiement {immédiat|comptant}, {payable|paiement|règlement|échéance|régler|payer} {:|} {à|dès} {la|} réception`);
export const discounts = phrases(`escompte`);
export const demands = phrases(`
    à {payer|régler}, payable, {de|veuillez|vouloir} {la|le|} {payer|régler},
    {procéder au|effectuer le|effectuer votre} {paiement|règlement}, échéance, échue, impayé*, {est|reste} {due|dû},
    régulariser, conditions de {paiement|règlement}, date limite, acquitter, redevable, reste à,
    en attente de {paiement|règlement}`);
export const collections = phrases(`
    {sera|seront|va être} {automatiquement|} {prélevé*|débité*|renouvelé*}, prélèverons,
    prélèvement {automatique|sepa|aura lieu|sera|de|interviendra}, par prélèvement, prochain prélèvement,
    {sera|seront} {présenté*|facturé*|encaissé*}, débiterons, procéderons au prélèvement`);
export const enrolments = phrases(`optez, activez, adhérez, passez au`);
export const paying = phrases(`payer, payez, paiement, régler, réglez, règlement, prélèvement, prélevé*`);
export const referenceLabels = phrases(`{numéro|n°|no|référence} {de|de la|} facture, facture {n°|no|numéro|}`);
export const accountLabels = phrases(`
    {numéro|n°|référence|code|identifiant} {de|} {client|contrat|compte|abonné}, {compte|contrat|client} n°`);
export const payeeLeads = phrases(`de la part de`);
export const payersAccountLeads = phrases(`banque`);
