/** What a new address may be. These rules are for our own addresses only, never for a correspondent's. */
import { string, ValidationError } from 'yup';
import { isReserved } from './address-reserved';
import { plainLetters } from './look-alike';

export const MIN_LOCAL_LENGTH = 3;
export const MAX_LOCAL_LENGTH = 30;

/** The broken rule, named so that the app can put it in the user's language. */
export type AddressProblem =
    | 'other-domain'
    | 'bad-character'
    | 'too-long'
    | 'bad-start'
    | 'double-separator'
    | 'too-short'
    | 'bad-end'
    | 'reserved';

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
