/** Works out the day due from terms such as "Net 30", where no day is written. */
import type { Day } from '@pfmail/common/api';
import { addDays } from '@pfmail/common/time';
import { BILL_WORDS } from '../languages/bill-words';
import { spanOf } from '../languages/words';
import { blanked } from './figures';
import { asksForPayment, type BillNotice } from './sums';

const COUNT = /(?<![\d.,])(\d{1,3})(?![.,]?\d)\)? ?/g;
/** Terms counted from the end of the month, or in working days, are not worked out. */
const UNEVEN_TERMS = /end of (?:the )?month|\beom\b|fin de mois|fine mese|\bf\.?m\b|monatsende/i;
const NET_TERMS = /(?:^|\d,? )net ?\d+$|\bterms\W+net/i;
const CLAUSE = /(?:[^,;]|,\d)+/g;
const MAX_TERMS_ROW_LENGTH = 80;

interface Term {
    days: number;
    /** "Due in 3 days" counts from the message's date, and "within 14 days" from the invoice's. */
    isFromToday: boolean;
}

/** The sentence with spaces in place of its clauses about paying early. */
export function atFullPrice(text: string, notice: BillNotice): string {
    const { discounts } = notice.words;
    if (!discounts.test(text)) return text;
    // The commas inside dates and amounts end no clause.
    const clauses = [...blanked(text, notice.figuresIn(text)).matchAll(CLAUSE)].map(spanOf);
    return blanked(
        text,
        clauses.filter(({ start, end }) => discounts.test(text.slice(start, end))),
    );
}

/** "Thirty (30)" and "thirty" are both 30. */
function withDigits(text: string, { dates }: BillNotice): string {
    const entries = [...BILL_WORDS[dates.language].termCounts, ...BILL_WORDS.en.termCounts];
    const counts = new Map(entries.map((entry) => entry.split('=') as [string, string]));
    return text.replace(/(\p{L}+)(?: \(\d+\))?/gu, (whole, word: string) => counts.get(word.toLowerCase()) ?? whole);
}

function termsIn(written: string, notice: BillNotice): Term[] {
    const { termLeads, termUnits, weeks, termTrails } = notice.words;
    const text = withDigits(written, notice);
    return [...text.matchAll(COUNT)].flatMap((match) => {
        const before = text.slice(0, match.index).trimEnd();
        const after = text.slice(spanOf(match).end);
        const isWeeks = weeks.find(after)?.start === 0;
        const unit = (isWeeks ? weeks : termUnits).find(after);
        const isLed = termLeads.findAll(before).some(({ end }) => end >= before.length - 1);
        const isTerm =
            unit?.start === 0 ? isLed || termTrails.find(after)?.start === unit.end + 1 : /\bnet$/i.test(before);
        return isTerm ? { days: Number(match[1]) * (isWeeks ? 7 : 1), isFromToday: /\bin$/i.test(before) } : [];
    });
}

export function dayByTerms(notice: BillNotice, issuedOn: Day | undefined): Day | undefined {
    const { rows, sentences, words, dates, source } = notice;
    const shortRows = rows.flatMap(({ text }) =>
        text.length < MAX_TERMS_ROW_LENGTH ? text.replaceAll('\t', ' ') : [],
    );
    const texts = [...sentences.map(({ text }) => text), ...shortRows].filter(
        (text) =>
            asksForPayment(text, notice) || NET_TERMS.test(text) || (/^\d/.test(text) && words.termTrails.test(text)),
    );
    if (texts.some((text) => UNEVEN_TERMS.test(text))) return undefined;
    const terms = texts.flatMap((text) => termsIn(atFullPrice(text, notice), notice));
    if (terms.length === 0 && words.atOnce.test(notice.text.replaceAll('\t', ' '))) {
        terms.push({ days: 0, isFromToday: false });
    }
    const [term] = terms;
    if (!term || terms.some((other) => other.days !== term.days)) return undefined;
    // An attachment may be sent long after it was written, and so may a sheet whose own date could not be read.
    const today = source === 'pdf' ? undefined : dates.today;
    const isDated = shortRows.some((text) => words.issueDateLabels.find(text)?.start === 0);
    const start = term.isFromToday ? (today ?? issuedOn) : (issuedOn ?? (isDated ? undefined : today));
    return start && addDays(start, term.days);
}
