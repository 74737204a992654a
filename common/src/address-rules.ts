/** What a new address may be. These rules are for our own addresses only, never for a correspondent's. */
import { string, ValidationError } from 'yup';
import { isReserved } from './address-reserved';
import type { AddressProblem, Unavailability } from './addresses';
import { plainLetters } from './look-alike';

const MIN_LOCAL_LENGTH = 3;
const MAX_LOCAL_LENGTH = 30;

/** Why an address cannot be had. The server's refusals and the app's English both use these words. */
export const UNAVAILABLE_TEXTS: Record<Unavailability, string> = {
    'other-domain': 'Type only the part before the @.',
    'bad-character': 'Use only a–z, 0–9, dots and hyphens.',
    'too-long': `Use at most ${MAX_LOCAL_LENGTH} characters.`,
    'bad-start': 'Start with a letter or digit.',
    'double-separator': 'Use one dot or hyphen at a time.',
    'too-short': `Use at least ${MIN_LOCAL_LENGTH} characters.`,
    'bad-end': 'End with a letter or digit.',
    reserved: 'That name is reserved.',
    taken: 'That address is taken.',
    yours: 'That address is already yours.',
};

/**
 * The first broken rule is the one reported, so those that more typing would mend come late.
 * Whatever passes is a Dot-string of RFC 5321 §4.1.2, which needs no quoting anywhere.
 */
const SPELLING_RULES = [
    string().matches(/^[^@]*$/, 'other-domain'),
    string().matches(/^[a-z0-9.-]*$/, 'bad-character'),
    string().max(MAX_LOCAL_LENGTH, 'too-long'),
    string().matches(/^(?![.-])/, 'bad-start'),
    string().matches(/^(?!.*[.-]{2})/, 'double-separator'),
    string().min(MIN_LOCAL_LENGTH, 'too-short'),
    string().matches(/[a-z0-9]$/, 'bad-end'),
];

/** Spaces, and the invisible marks that come along when text is copied from a page. */
const BLANKS = /[\s\u00ad\u200b-\u200f\u2060]/g;
const APOSTROPHES = /['’`]/g;

/** Forgives what is plainly not meant: capitals, spaces, and our own domain pasted along. */
export function cleanLocalPart(typed: string, mailDomain: string): string {
    const text = typed.replace(BLANKS, '').toLowerCase();
    const ending = `@${mailDomain.toLowerCase()}`;
    return text.endsWith(ending) ? text.slice(0, -ending.length) : text;
}

/** Why a cleaned local part cannot be claimed by anyone, or null if it can. */
export function findAddressProblem(local: string, mailDomain: string): AddressProblem | null {
    try {
        for (const rule of SPELLING_RULES) rule.validateSync(local, { disableStackTrace: true });
    } catch (error) {
        if (!ValidationError.isError(error)) throw error;
        return error.message as AddressProblem;
    }
    return isReserved(local, mailDomain) ? 'reserved' : null;
}

/** Respells any text in the allowed characters: "Zoë O'Neil" is "zoe.oneil". The result may be too short. */
export function nearestSpelling(text: string): string {
    return plainLetters(text)
        .replace(/[@+].*/s, '')
        .replace(APOSTROPHES, '')
        .replace(/[^a-z0-9]+/g, (gap) => (gap === '-' ? '-' : '.'))
        .replace(/^[.-]/, '')
        .slice(0, MAX_LOCAL_LENGTH)
        .replace(/[.-]$/, '');
}
