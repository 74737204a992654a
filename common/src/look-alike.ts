/** Latin letters that Unicode does not split into a base letter and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ħ: 'h',
    ı: 'i',
    ł: 'l',
};

/** What a hurried eye takes for a letter. A capital I, a small l and a 1 are one stroke in most typefaces. */
const READ_AS: Record<string, string> = {
    '0': 'o',
    '1': 'l',
    '3': 'e',
    '4': 'a',
    '5': 's',
    '7': 't',
    '8': 'b',
    '9': 'g',
    i: 'l',
    rn: 'm',
    vv: 'w',
};

const ACCENTS = /[\u0300-\u036f]/g;
const NOT_LETTER_OR_DIGIT = /[^\p{L}\p{N}]/gu;
const UNSPLIT_LETTER = new RegExp(Object.keys(PLAIN_SPELLINGS).join('|'), 'g');
const MISREAD = new RegExp(Object.keys(READ_AS).join('|'), 'g');

/** Lower case, with Latin letters in their plain form: "Zoë Groß" is "zoe gross". Other scripts stay. */
export function plainLetters(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(UNSPLIT_LETTER, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

/**
 * A form that is the same for names that look the same: supp0rt and support, adrnin and admin, Pay-Pa1 and PayPal.
 * It is for comparing, never for showing. Letters of other scripts stay as they are, so map homoglyphs first.
 */
export function skeleton(text: string): string {
    return plainLetters(text)
        .replace(NOT_LETTER_OR_DIGIT, '')
        .replace(MISREAD, (shape) => READ_AS[shape] ?? shape);
}
