/** Search without the server: the same rules, over the rows and bodies that this device has saved. */
import { useEffect, useMemo, useState } from 'react';
import { readText } from '@/services/fileStore';
import { newestFirst } from '@/stores/messageLists';
import { useLabelStore } from '@/stores/useLabelStore';
import { bodyFile, useMessageStore } from '@/stores/useMessageStore';
import type { Message, MessageRow } from '@pfmail/common/messages';
import { hasAll, readQuery, withMarks } from '@pfmail/common/search';
import { termsOf, type Terms } from '@pfmail/common/search-terms';

type TermsById = Record<string, Terms>;

function termsOfRow(row: MessageRow): Terms {
    return withMarks(termsOf([row.subject, ...row.to, row.snippet], `${row.fromName} ${row.from}`), row);
}

async function readBodyTerms(ids: string[]): Promise<TermsById> {
    const terms: TermsById = {};
    for (const id of ids) {
        // A file that cannot be read costs only its own body's words.
        const saved = await readText(bodyFile(id)).catch(() => null);
        if (!saved) continue;
        const { cc, bcc, attachments, text } = JSON.parse(saved) as Message;
        terms[id] = termsOf([...cc, ...bcc, ...attachments.map(({ filename }) => filename), text]);
        // A phone reads a file at once, so taps and drawing get their turn between bodies.
        await new Promise((resolve) => setTimeout(resolve));
    }
    return terms;
}

/** Rows match at once, and bodies once they have been read. */
export function useSavedMatches(query: string): { rows: MessageRow[]; isComplete: boolean } {
    const rows = useMessageStore((store) => store.rows);
    const savedBodyIds = useMessageStore((store) => store.savedBodyIds);
    const labels = useLabelStore((store) => store.items);
    const [bodyTerms, setBodyTerms] = useState<TermsById>();
    useEffect(() => void readBodyTerms(savedBodyIds).then(setBodyTerms), [savedBodyIds]);

    const searchable = useMemo(
        () =>
            newestFirst(Object.values(rows)).map((row) => ({
                row,
                terms: termsOfRow(row) + (bodyTerms?.[row.id] ?? ''),
            })),
        [rows, bodyTerms],
    );
    const matches = useMemo(() => {
        const wanted = readQuery(query, labels);
        return searchable.flatMap(({ row, terms }) => (wanted.length > 0 && hasAll(terms, wanted) ? row : []));
    }, [searchable, query, labels]);
    return { rows: matches, isComplete: bodyTerms !== undefined };
}
