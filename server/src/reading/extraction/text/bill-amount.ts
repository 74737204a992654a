/** Chooses what a bill asks for: the total or what is left of it, never a minimum, a fee or a net sum. */
import { STANDINGS, type Sum } from './sums';

const MAX_ADJUSTMENTS = 6;

const isTotal = ({ standing }: Sum): boolean => ['billTotal', 'total', 'amount'].includes(standing);
const isPayment = (sum?: Sum): boolean => sum !== undefined && (sum.standing === 'paid' || sum.size < 0);

/** Two of the other amounts, or a run of them, add up to it. */
function isSumOfOthers(whole: Sum, sums: Sum[]): boolean {
    const parts = sums.map(({ size }) => size).filter((size) => size !== 0 && size < whole.size);
    const [seen, runningTotals] = [new Set<number>(), new Set([0])];
    let total = 0;
    return parts.some((size) => {
        const completes = seen.has(whole.size - size) || runningTotals.has((total += size) - whole.size);
        seen.add(size);
        runningTotals.add(total);
        return completes;
    });
}

/** With the amount that follows it, it makes the one after that, as a net price and its tax do. */
function isPartOfMore(part: Sum, sums: Sum[]): boolean {
    const [addition, whole] = sums.slice(sums.indexOf(part) + 1);
    return addition !== undefined && addition.size > 0 && part.size + addition.size === whole?.size;
}

/** One of the rivals for a standing, if the rest of the sheet speaks for it. */
function chosen(rivals: Sum[], sums: Sum[]): Sum | undefined {
    const largest = rivals.reduce((most, next) => (next.size >= most.size ? next : most));
    if (rivals.every(({ size }) => size === largest.size)) return rivals.findLast(({ isField }) => isField) ?? largest;
    // A list of payments, under whatever headings, leaves a balance of nothing.
    const last = rivals.at(-1) ?? largest;
    const payment = sums[sums.indexOf(last) - 1];
    if (last.size === 0 && payment?.size === largest.size && !rivals.includes(payment)) return last;
    if (isSumOfOthers(largest, largest.standing === 'unnamed' ? sums : rivals)) return largest;
    // Totals of sections come before the total of all, as net and tax come before gross in one row.
    if (isTotal(largest) && largest.standing !== 'amount' && largest.row === rivals.at(-1)?.row) return largest;
    // A table of one line has its total under the heading.
    const isAloneInColumn = largest.isField && rivals.filter(({ label }) => label === largest.label).length === 1;
    if (largest.standing === 'unnamed' && isAloneInColumn) return largest;

    const named = sums.filter(({ standing }) => standing !== 'unnamed' && standing !== 'other');
    const support = ({ size }: Sum): number =>
        named.reduce((votes, other) => votes + (other.size === size ? 1 + Number(other.isField) : 0), 0);
    const best = rivals.reduce((most, next) => (support(next) > support(most) ? next : most));
    return rivals.some((other) => other.size !== best.size && support(other) === support(best)) ? undefined : best;
}

/**
 * Follows a total down the page: tax may be added to it and payments taken off, under labels that no list has.
 * Once part is paid, the total says nothing unless the sheet shows what is left.
 */
function carriedDown(total: Sum, sums: Sum[]): Sum | undefined {
    let [current, running, isPartPaid] = [total, total.size, false];
    for (const sum of sums.slice(sums.indexOf(total) + 1).slice(0, MAX_ADJUSTMENTS)) {
        const { size, standing } = sum;
        if (standing === 'paid' && size === running && size > current.size && isTotal(current))
            current = { ...sum, standing: current.standing };
        if (isPayment(sum)) {
            running -= Math.abs(size);
            isPartPaid ||= standing === 'paid' && size !== 0 && running > 0;
        } else if (standing === 'other' || (size !== running && size < current.size)) running += size;
        else if (size === running && size !== current.size && (isTotal(total) || standing !== 'unnamed')) {
            current = { ...sum, standing: size < current.size ? 'balance' : total.standing, isField: true };
            isPartPaid = false;
        }
    }
    return isPartPaid && isTotal(total) ? undefined : current;
}

/** A statement may bring the last bill down to nothing before it asks for this one. */
function sinceLastBill(sums: Sum[]): Sum[] {
    const asked = sums.findLastIndex(
        ({ standing, size, isField }) => isField && size > 0 && (standing === 'balance' || standing === 'due'),
    );
    const cleared = sums.findIndex(
        ({ standing, size }, index) => standing === 'balance' && size === 0 && isPayment(sums[index - 1]),
    );
    return cleared < asked ? sums.slice(cleared + 1) : sums;
}

/** The amount with the surest standing. Where rivals for it disagree, the amount stays unknown. */
export function sumAskedFor(allSums: Sum[]): Sum | undefined {
    const sums = sinceLastBill(allSums);
    for (const standing of STANDINGS) {
        const mayBeNothing = ['balance', 'due', 'statement', 'billTotal', 'total'].includes(standing);
        const rivals = sums.filter((sum) => sum.standing === standing && (mayBeNothing || sum.size > 0));
        if (rivals.length === 0) continue;
        const sum = chosen(rivals, sums);
        if (!sum || standing !== 'unnamed') return sum && carriedDown(sum, sums);
        // Under a column's heading it may be one line's total, until a payment is taken off it.
        const isPaidOff = sum.isField && sums[sums.indexOf(sum) + 1]?.standing === 'paid';
        if (isPaidOff) return carriedDown({ ...sum, standing: 'total' }, sums);
        return isPartOfMore(sum, sums) ? undefined : sum;
    }
    return undefined;
}
