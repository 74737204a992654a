import { skeleton } from '@pfmail/common/look-alike';

const shapes = (list: string): ReadonlySet<string> => new Set(list.trim().split(/\s+/).map(skeleton));

/** Beside a brand's name, these say that the brand itself is writing about your account. */
export const OFFICIAL_WORDS = shapes(`
    account accounts alert alerts auth bank banking billing confirm confirmation customer customers delivery
    donotreply fraud helpdesk id important invoice login member membership noreply notice notification notifications online
    order orders parcel password payment payments recovery redelivery refund refunds renewal reset rewards secure
    security shipment shipping signin support tracking update updates urgent verification verify wallet
    konto kundendienst kundenservice paket rechnung sicherheit zustellung
    assistance client colis compte facture livraison securite
    cliente clientes cuenta envio factura paquete seguridad soporte
    assistenza conto sicurezza spedizione beveiliging klantenservice pakket conta seguranca suporte`);

/** These add nothing to a name: "The PayPal Team UK" is still PayPal. */
export const FILLER_WORDS = shapes(`
    admin ag app au ca card care center centre co com corp de department dept desk email es eu express fr from global
    gmbh gov help inc info international intl it llc ltd mail message my net news nl no official org pay plc reply service
    services shop store team the uk us usa web www your`);

/** Straight after a brand's name, these make it the name of a group of its staff or its fans. */
export const PASTIME_WORDS = shapes(`
    alumni angling athletic athletics bowls brass chess choir choral cricket cycling drama fan fans fc football hockey
    netball orchestra ramblers rfc rowing rugby runners running sailing singers walking
    chor orchester chorale coro koor`);

/** What else such a group calls itself. */
export const GROUP_WORDS = shapes('association band club committee group secretary society');

/** Brands that are also what someone is called, so that even the bare name may be a person. */
export const PERSONAL_NAMES = shapes(
    'chase desjardins elster fidelity halifax ing lowes mcafee morganstanley norton santander shein wise zelle',
);

/** Words and names that are one letter from a brand, and no misspelling of it. */
export const NEAR_WORDS = shapes(`
    allpay applied citybank curry goggle openapi postal interact intuity inuit revolt revolute shoppe shopper tresor trevor truism trust twister
    twitcher vented verizons`);
