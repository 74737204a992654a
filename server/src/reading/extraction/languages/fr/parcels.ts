import { phrases } from '../words';

export const things = phrases(`colis, commande, envoi, livraison, article, articles, expédition, paquet`);
export const otherTitles = phrases(`
    annulé*, annulation, disponible, à retirer, votre avis, panier, vendu, vous attend,
    est arrivé {au|en|dans votre} {point|relais}`);
export const returns = phrases(`retour, retourné*, rembours*`);
export const journeys = phrases(`départ à, vol, passager*, voyageur*, séjour, technicien, restaurant, repas`);
export const offers = phrases(`commandez, livraison {gratuite|offerte}, toute commande`);
export const asides = phrases(`
    modifier, choisir, choisissez, reprogrammer, retirer, annuler, retour*, valable, offre, ouvert*, service client,
    paiement, disponible, retrait, vous attend, rembours*`);
export const arrivalLabels = phrases(`
    {livraison|arrivée} {prévue|estimée|programmée}, date {de livraison|d'arrivée} {prévue|estimée|},
    date {prévue|estimée} de livraison, {sera|seront} livré*, arrivera, arrive, livraison {le|entre}`);
export const vagueArrivalLabels = phrases(`livraison, arrivée, prévu`);
export const arrivals = phrases(`
    {sera|seront|être} {livré*|remis|distribué*|présenté*}, arrive, arrivera, arriveront, arriver, livrerons, livrera,
    recevrez, livraison {est|aura lieu|prévue|interviendra}, chez vous, recevoir,
    {devriez|allez} {le|la|les|} recevoir, se présentera, passera, remettre, livrer, livrons, sera chez vous, attendu*,
    {sera|seront} déposé*`);
export const handovers = phrases(`dès que nous {l'aurons|aurons} reçu`);
export const otherDays = phrases(`
    initialement, initiale, précédemment, au lieu du, commande du, expédié*, passée, envoyé*, depuis, jusqu'au, était,
    date {de commande|d'expédition|d'envoi}, pris en charge, confié, remis le`);
export const undated = phrases(`prochainement`);
export const noParcels = phrases(`aucun colis`);
export const slotLabels = phrases(`créneau {horaire|de livraison|}, {heure|plage horaire} {de livraison|}`);
export const slotEndLeads = phrases(`avant, d'ici`);
export const shipped = phrases(`expédié*, en route, en chemin, envoyé*, expédition, acheminement`);
export const delayed = phrases(`retard, retardé*, reporté*`);
export const outForDelivery = phrases(`
    en cours de livraison, {livreur|chauffeur|facteur} est en route, en tournée, sorti pour {la|} livraison,
    en livraison, en cours de distribution`);
export const delivered = phrases(`
    {a|ont} {bien|} été {livré*|distribué*}, est {arrivé|arrivée|livré|livrée}, {colis|commande} livré*,
    avons livré`);
export const deliveredLabels = phrases(`livré, livrée`);
export const depots = phrases(`au transporteur, agence, centre, plateforme, entrepôt, douane`);
export const waiting = phrases(`
    {disponible|arrivé|arrivée|vous attend} {en|au|dans votre|à votre|dans le} {point|relais|bureau de poste|magasin|consigne},
    {prêt|prête} à être {retiré|retirée|récupéré|récupérée}, {disponible|prêt|prête} {au|pour le|pour} retrait`);
export const pickupPlaces = phrases(`point, relais, bureau de poste, magasin, consigne, code de retrait`);
export const cancelled = phrases(`avons {annulé|dû annuler}`);
export const cancelledLabels = phrases(`annulé, annulée`);
export const caveats = phrases(`
    article*, produit*, partie*, retour, paiement, bientôt, prochainement, sera, par le transporteur`);
export const trackingLabels = phrases(`
    {numéro|n°|no|code|référence} {de|du|} {suivi|colis}, {numéro|n°} {d'envoi|d'expédition}, colis n°, suivi,
    {numéro|n°|no} de repérage`);
export const vagueTrackingLabels = phrases(`colis, envoi`);
export const orderLabels = phrases(`{numéro|n°|référence} {de|} commande, commande {n°|no|numéro|}`);
export const shopLabels = phrases(`expéditeur, {expédié|envoyé|confié} par, colis de`);
