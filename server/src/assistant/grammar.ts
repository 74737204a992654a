/** Spelling and grammar by Harper, without its matters of taste. It knows only English. */
import { Dialect, LocalLinter, SuggestionKind, type Lint, type LintKind } from 'harper.js';
import { binary } from 'harper.js/binary';
import type { Correction, TextRange } from '@pfmail/common/assistant';
import { isAnotherLanguage, isLikelyName, isSlipFor } from './unknown-words';

const SPELLING_RULE = 'SpellCheck';
/** Mail is often informal, and that is no mistake. */
const TASTE_RULES = /^(Expand|OkToOkay$|AvoidCurses$)/;
const TASTE_KINDS: LintKind[] = ['Enhancement', 'Formatting', 'Readability', 'Regionalism', 'Style'];
const INITIALISM_ADVICE = 'Try expanding this initialism.';
/** It takes any unknown word that starts with `un` for a negative, and makes `untill` into `distill`. */
const UNSOUND_RULE = 'WrongNegative';
/** Good English that Harper flags. */
const FALSE_ALARM = /^(had had|that that|an honour)/i;

/** Some rules take quadratic time, so a long text is read in pieces that end with a line, a sentence or a word. */
const PIECE = /[^]{1,1000}(?:$|\n|[.!?] )|[^]{1,1000}\s|[^]{1,1000}/g;

const american = new LocalLinter({ binary, dialect: Dialect.American });
const british = new LocalLinter({ binary, dialect: Dialect.British });

interface Finding {
    range: TextRange;
    kind: Correction['kind'];
    isUnknownWord: boolean;
    /** Best first. */
    replacements: string[];
}

export async function grammarCorrections(text: string): Promise<Correction[]> {
    const corrections: Correction[] = [];
    for (const { 0: piece, index } of text.matchAll(PIECE)) {
        const findings = await findingsIn(american, piece, index);
        if (findings.length === 0) continue;
        // Whatever is right on either side of the Atlantic is left alone.
        const doubted = new Set((await findingsIn(british, piece, index)).map(({ range }) => range.start));
        const agreed = findings.filter(({ range }) => doubted.has(range.start));
        corrections.push(...inEnglishLines(agreed, piece, index).flatMap((one) => correctionOf(text, one) ?? []));
    }
    return corrections;
}

/** A rule that knows the mistake comes before the dictionary's guess at it. */
async function findingsIn(linter: LocalLinter, piece: string, offset: number): Promise<Finding[]> {
    // Harper's own way of dropping overlaps would let advice on a long sentence hide every mistake in it.
    const lintsByRule = await linter.organizedLints(piece, { language: 'plaintext', dedup: false });
    const findings = Object.entries(lintsByRule).flatMap(([rule, lints]) =>
        lints
            .filter((lint) => rule !== UNSOUND_RULE && !isMatterOfTaste(rule, lint))
            .map((lint) => findingOf(rule, lint, offset)),
    );
    return findings.sort((a, b) => Number(a.isUnknownWord) - Number(b.isUnknownWord));
}

function isMatterOfTaste(rule: string, lint: Lint): boolean {
    const isTasteKind = TASTE_KINDS.includes(lint.lint_kind() as LintKind);
    return isTasteKind || TASTE_RULES.test(rule) || lint.message() === INITIALISM_ADVICE;
}

function findingOf(rule: string, lint: Lint, offset: number): Finding {
    const { start, end } = lint.span();
    return {
        range: { start: offset + start, end: offset + end },
        kind: ['Spelling', 'Typo'].includes(lint.lint_kind()) ? 'spelling' : 'grammar',
        isUnknownWord: rule === SPELLING_RULE,
        replacements: lint.suggestions().map((suggestion) => {
            const kept = suggestion.kind() === SuggestionKind.InsertAfter ? lint.get_problem_text() : '';
            return kept + suggestion.get_replacement_text();
        }),
    };
}

/** Line by line, since a draft may hold more than one language. */
function inEnglishLines(findings: Finding[], piece: string, offset: number): Finding[] {
    return [...piece.matchAll(/.+/g)].flatMap(({ 0: line, index }) => {
        const start = offset + index;
        const inLine = findings.filter(({ range }) => range.start >= start && range.start < start + line.length);
        return isAnotherLanguage(line, inLine.filter(({ isUnknownWord }) => isUnknownWord).length) ? [] : inLine;
    });
}

function correctionOf(text: string, { range, kind, isUnknownWord, replacements }: Finding): Correction | undefined {
    const original = text.slice(range.start, range.end);
    const replacement = replacements.find((one) => one !== original && (!isUnknownWord || isSlipFor(original, one)));
    if (!original || replacement === undefined || FALSE_ALARM.test(text.slice(range.start))) return undefined;
    const correction = { range, original, replacement, kind };
    return isUnknownWord && isLikelyName(text, correction) ? undefined : correction;
}
