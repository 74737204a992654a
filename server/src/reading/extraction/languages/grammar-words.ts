import * as de from './de/grammar';
import * as en from './en/grammar';
import * as es from './es/grammar';
import * as fr from './fr/grammar';
import * as it from './it/grammar';
import type { Language } from './language';
import * as nl from './nl/grammar';
import * as pl from './pl/grammar';
import * as pt from './pt/grammar';

export interface GrammarWords {
    /** May stand between a label and its value. */
    links: string[];
    /** What follows these in a sentence has not happened, and may not. */
    conditions: string[];
    negations: string[];
    choices: string[];
    conjunctions: string[];
    /** Before "paid" or "delivered", these put it in the future. */
    futures: string[];
    /** These put it in the past, where they may stand far before it. */
    pasts: string[];
    /** In a label, what follows these is part of the amount. */
    inclusions: string[];
    /** These carry a sentence on without naming anything new. */
    pronouns: string[];
    possessives: string[];
    /** With the possessives, these show that the text speaks to its reader, as a news item does not. */
    addresses: string[];
    /** In a sentence that names a bill, these hand it over. */
    enclosures: string[];
    /** A person writes so, and a company does not. */
    personal: string[];
    /** Unasked-for adverts and frauds say these. A true notice does not, even in its small print. */
    pitches: string[];
}

export const GRAMMAR_WORDS: Record<Language, GrammarWords> = { en, de, fr, es, it, nl, pt, pl };
