/** The words that tell a message's category, written as `phrases` reads them. */
import type { Language } from './extraction/languages/language';

/** In an address's local part: nobody reads the answers. */
export const ROBOT_SENDERS = `
    {no|do{|-|_|.}not}{|-|_|.}reply, ne{|-|_|.}pas{|-|_|.}repondre, {no|nao}{|-|_|.}{responder|responda},
    non{|-|_|.}rispondere, niet{|-|_|.}beantwoorden, keine{|-|_|.}antwort, nie{|-|_|.}odpowiadaj`;

/** In an address's local part: it reports events. */
export const NOTIFYING_SENDERS = `
    notify, notification, notifications, alert, alerts, benachrichtigung*, notificacion*, notificac{ao|oes}, notifiche,
    meldingen, powiadomienia`;

/** A whole local part: a business's, and not a person's. */
export const SHOP_SENDERS = `
    order, orders, receipt, receipts, billing, bills, invoice, invoices, payment, payments, accounts, shop, store, sales,
    service, support, info, hello, team, {order|auto}{|-}confirm, confirmation, bestellung*, rechnung, commande*,
    boutique, pedidos, tienda, loja, ordini, bestelling*, zamowienia, sklep`;

/** In a subject: something has been bought or paid for. */
export const RECEIPT_SUBJECTS: Record<Language, string> = {
    en: `{your|payment|purchase|sales|order|refund|donation} receipt, your * {*|} receipt, e-receipt, ereceipt,
        receipt {for|from|no|number|#}, {order|purchase|payment} {confirmation|confirmed|received|successful},
        your {order|purchase|payment} {is|has been|was} {confirmed|received|placed|successful},
        {thanks|thank you} for your {order|purchase|payment}, received your {order|payment}`,
    de: `quittung, kassenbon, {kauf|zahlungs}beleg, {ihr|dein} beleg, {bestell|auftrags|zahlungs|kauf}bestätigung,
        zahlung {erhalten|eingegangen}, {dank|danke} für {ihre|deine|ihren|deinen} {bestellung|zahlung|einkauf}`,
    fr: `votre reçu, reçu {de|pour}, ticket de caisse, confirmation de {votre|} {commande|paiement},
        {commande|paiement} {confirmé|confirmée|reçu}, merci pour votre {commande|achat|paiement}`,
    es: `{tu|su} recibo, {recibo|comprobante|justificante} de {pago|compra},
        confirmación {de|del} {tu|su|} {pedido|compra|pago}, {pedido|pago} {confirmado|recibido},
        gracias por {tu|su} {pedido|compra|pago}`,
    it: `{tua|sua} ricevuta, ricevuta {di|del|per}, scontrino, conferma {ordine|dell'ordine|d'ordine|del pagamento},
        {ordine|pagamento} {confermato|ricevuto}, grazie per il {tuo|suo} {ordine|acquisto|pagamento}`,
    nl: `kassabon, betalingsbewijs, aankoopbewijs, {order|bestel|betaal|betalings}bevestiging, betaling ontvangen,
        bevestiging van {je|uw|jouw} bestelling, bedankt voor {je|uw|jouw} {bestelling|aankoop|betaling}`,
    pt: `seu recibo, {recibo|comprovante|comprovativo} de {pagamento|compra},
        confirmação {de|do|da} {pedido|encomenda|compra|pagamento}, {pedido|pagamento} {confirmado|aprovado|recebido},
        obrigado {pela sua|pelo seu} {compra|encomenda|pedido|pagamento}`,
    pl: `paragon, e-paragon, potwierdzenie {zamówienia|płatności|zakupu|wpłaty},
        dziękujemy za {zamówienie|zakup|zakupy|płatność|wpłatę}`,
};
