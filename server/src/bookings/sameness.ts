/** Whether two values mean the same, however their messages word them. */
import type { Stop } from '@pfmail/common/booking-facts';

export const compact = (text = ''): string => text.replace(/[\s-]/g, '').toUpperCase();
export const isSame = (one?: string, other?: string): boolean => compact(one) !== '' && compact(one) === compact(other);
/** One message words it in full, and another in short. */
const isAlike = (one?: string, other?: string): boolean =>
    Boolean(one && other) && (compact(one).includes(compact(other)) || compact(other).includes(compact(one)));
export const dayOf = (time: string): string => time.slice(0, 10);

/** A town that the name has already would only make "London Gatwick" alike to any other airport of London. */
const otherNameOf = (stop?: Stop): string | undefined =>
    (isAlike(stop?.name, stop?.city) ? undefined : stop?.city) ?? stop?.name;

/** An airport may be given by its town alone. */
export function isSameStop(one?: Stop, other?: Stop): boolean {
    if (one?.code && other?.code) return one.code === other.code;
    if (!one?.code && !other?.code) return isSame(one?.name, other?.name);
    return isAlike(one?.name, other?.name) || isAlike(otherNameOf(one), otherNameOf(other));
}

/** "0412" is "ZL 412". */
export function isSameNumber(one = '', other = ''): boolean {
    const isDigitsOf = (bare: string, full: string): boolean =>
        Number(bare) > 0 && Number(bare) === Number(full.split(' ').at(-1));
    return isSame(one, other) || isDigitsOf(one, other) || isDigitsOf(other, one);
}
