/** Each stands out on a light or a dark surface, and under a white tick. */
export const LABEL_COLOURS = [
    { name: 'violet', value: '#7A77FF' },
    { name: 'blue', value: '#2B8AE0' },
    { name: 'green', value: '#1C9E57' },
    { name: 'amber', value: '#C77D0A' },
    { name: 'red', value: '#E5534B' },
    { name: 'grey', value: '#7C869B' },
] as const;

/** The first colour that no label has yet. */
export function freshColour(labels: { colour: string }[]): string {
    const unused = LABEL_COLOURS.find(({ value }) => labels.every(({ colour }) => colour !== value));
    return (unused ?? LABEL_COLOURS[0]).value;
}
