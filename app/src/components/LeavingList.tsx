/** A column whose entries fade as they come and go, while what is below slides and does not jump. */
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLimitAtStart } from '@/hooks/useLimitAtStart';
import { Fading, type FadingProps } from './Fading';

const LEAVING_MS = 220;
/** A heading and four cards about fill a phone. */
const FIRST_ENTRIES = 5;
const LEAST_ENTRY_HEIGHT = 36;

export interface Entry {
    key: string;
    content: ReactNode;
}

/** An entry that was there from the first needs no animation, and none of its cost, until it leaves. */
function Slot({ isNew, isLeaving, children }: Omit<FadingProps, 'durationMs'>): ReactNode {
    const [cameLater] = useState(isNew);
    const [hasMoved, setMoved] = useState(isNew);
    if (isLeaving && !hasMoved) setMoved(true);
    if (!hasMoved) return children;
    return (
        <Fading isNew={cameLater} isLeaving={isLeaving} durationMs={LEAVING_MS}>
            {children}
        </Fading>
    );
}

/** The entries, with those that have gone put back after whichever they followed. */
function withLeavers(entries: Entry[], drawn: Entry[]): Entry[] {
    const merged = [...entries];
    for (const [index, entry] of drawn.entries()) {
        if (entries.some(({ key }) => key === entry.key)) continue;
        merged.splice(merged.findIndex(({ key }) => key === drawn[index - 1]?.key) + 1, 0, entry);
    }
    return merged;
}

export function LeavingList({ entries }: { entries: Entry[] }): ReactNode {
    const { ref: end, limit } = useLimitAtStart(FIRST_ENTRIES, LEAST_ENTRY_HEIGHT);
    const [firstEntries] = useState(entries);
    const [last, setLast] = useState({ entries, drawn: entries });
    if (last.entries !== entries) setLast({ entries, drawn: withLeavers(entries, last.drawn) });
    const isLeaving = (key: string): boolean => !entries.some((entry) => entry.key === key);

    const leavers = last.drawn.flatMap(({ key }) => (isLeaving(key) ? key : [])).join();
    useEffect(() => {
        if (!leavers) return;
        const timer = setTimeout(() => setLast(({ entries }) => ({ entries, drawn: entries })), LEAVING_MS);
        return () => clearTimeout(timer);
    }, [leavers]);

    return (
        <>
            {last.drawn.map(({ key, content }, index) => (
                <Slot key={key} isNew={entries !== firstEntries} isLeaving={isLeaving(key)}>
                    {index < limit && content}
                </Slot>
            ))}
            <View ref={end} />
        </>
    );
}
