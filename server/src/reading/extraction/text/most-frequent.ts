/** The value that occurs most often, or nothing in a tie. */
export function mostFrequent(values: string[]): string | undefined {
    const counts = new Map<string, number>();
    for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
    const [first, second] = [...counts].sort((one, other) => other[1] - one[1]);
    return first?.[1] === second?.[1] ? undefined : first?.[0];
}
