/** The half-width kana's sound marks become combining marks under NFKD. */
const LONG_RUN = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;

/** Normalising sorts each run of marks in quadratic time, and no language needs more than 30 in a row (UAX #15 §13). */
export function withoutExcessMarks(text: string): string {
    return text.replace(LONG_RUN, '$1');
}
