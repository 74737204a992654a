type Container = Record<string, unknown>;

const isContainer = (value: unknown): value is Container => typeof value === 'object' && value !== null;

/**
 * `next`, made of the parts of `last` wherever they are equal. Most loads bring little that is new, and React draws
 * again only what it is given a new object for. Both must be plain data.
 */
export function keepUnchanged<Value>(last: unknown, next: Value): Value {
    if (last === next || !isContainer(last) || !isContainer(next)) return next;
    if (Array.isArray(last) !== Array.isArray(next)) return next;
    const lastKeys = Object.keys(last);
    const entries = Object.entries(next).map(([key, value]) => [key, keepUnchanged(last[key], value)] as const);
    const isSame =
        entries.length === lastKeys.length &&
        entries.every(([key, value], index) => key === lastKeys[index] && value === last[key]);
    if (isSame) return last as Value;
    return (Array.isArray(next) ? entries.map(([, value]) => value) : Object.fromEntries(entries)) as Value;
}
