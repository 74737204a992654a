/** The record without its fields that are undefined, so that spreading it hides nothing that is known. */
export function known<Facts extends object>(facts: Facts): Facts {
    return Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== undefined)) as Facts;
}
