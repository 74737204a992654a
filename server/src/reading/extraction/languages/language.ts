import type { Letter } from '../documents/letter';
import { fold } from './words';

export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Frequent words that the other seven languages seldom use, folded. */
const TELLING_WORDS: Record<Language, string> = {
    en: 'the and your you for with from this please have will is of our at thank dear booking departure due flight departs arrives',
    de:
        'der die und ihre ihr sie fur mit von ist wir nach uhr bitte zum wird vom ihnen dank buchung rechnung deine ' +
        'zahlbar gesamt zustellung lieferung am den bis auf dein datum abfahrt ankunft paket sendung betrag bestellung ' +
        'zahlung tage tagen skonto ohne',
    fr:
        'votre vous vos les et pour est nous du au avec sur merci bonjour une depart arrivee facture sera ' +
        'le la de des colis commande montant livraison paiement jours',
    es:
        'el los las y su tu gracias hola usted sus fecha salida llegada vuelo hasta puedes factura tus ' +
        'de del la para reserva importe paquete vencimiento pedido',
    it:
        'il di che tuo tua della grazie gentile alle ore sono dei nel partenza prenotazione fattura volo gli del la arrivo treno ' +
        'ordine pacco importo bolletta scadenza spedizione giorni',
    nl:
        'het een van uw voor met naar wij zijn bij op wordt bedankt beste uur jouw vertrek factuur niet de datum ' +
        'je onderweg pakket bedrag bestelling betalen vervaldatum dagen',
    pt:
        'seu sua voce nao com obrigado ola em uma ao dos pelo voo chegada fatura foi sao os de da das para ate reserva ' +
        'vencimento encomenda pedido previsao',
    pl:
        'sie nie jest dla oraz twoja twoje twoj dziekujemy w z przez od dzien godz rezerwacji faktura prosimy ' +
        'platnosci faktury kwota zaplaty paczka paczki przesylka zamowienie',
};

const languagesByWord = new Map<string, Language[]>();
for (const language of LANGUAGES) {
    for (const word of TELLING_WORDS[language].split(' ')) {
        languagesByWord.set(word, [...(languagesByWord.get(word) ?? []), language]);
    }
}

const LANGUAGES_BY_COUNTRY = new Map<string, Language>([
    ...LANGUAGES.map((language) => [language, language] as const),
    ['at', 'de'],
    ['br', 'pt'],
    ['mx', 'es'],
]);

const SAMPLE_LENGTH = 3000;
/** Los Angeles, La Guardia, DEN and DE say nothing of the language around them. */
const PART_OF_A_NAME = /\b(?:L[aeo]s?|El|De[nl]?|Van|Sao|São)(?= \p{Lu})|\b(?:LAS?|LOS|DE[NL]?|EL|IL)\b/gu;
/** A word this far in counts a quarter as much as the first. */
const FADING_WORDS = 25;
const LINK_OR_ADDRESS = /[/@]|\.[a-z]/;

function sampleOf(letter: Letter): string {
    let sample = letter.subject;
    for (const row of letter.sheets.flatMap((sheet) => sheet.rows)) {
        if (sample.length > SAMPLE_LENGTH) break;
        sample += ` ${row.text}`;
    }
    return sample.slice(0, SAMPLE_LENGTH);
}

/** The language that most of a letter's opening is in; English when nothing tells. */
export function languageOf(letter: Letter): Language {
    // In a few terse lines, the sender's country may be all that tells.
    const home = LANGUAGES_BY_COUNTRY.get(letter.from.address.slice(letter.from.address.lastIndexOf('.') + 1));
    const counts = new Map<Language, number>(home && [[home, 0.3]]);
    const words = fold(sampleOf(letter).replace(PART_OF_A_NAME, ' ')).split(/[\s,:;!?()']+/);
    for (const [index, word] of words.entries()) {
        if (LINK_OR_ADDRESS.test(word)) continue;
        // A translation or foreign small print may follow the message and outweigh it.
        const weight = 1 / (1 + index / FADING_WORDS) ** 2;
        for (const language of languagesByWord.get(word) ?? [])
            counts.set(language, (counts.get(language) ?? 0) + weight);
    }
    return LANGUAGES.reduce((best, next) => ((counts.get(next) ?? 0) > (counts.get(best) ?? 0) ? next : best));
}
