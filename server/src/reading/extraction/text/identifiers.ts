/** Reads the number of an invoice, an account or an order. */
import type { Row } from '../documents/letter';
import { rowOf } from '../documents/rows';
import type { WordMatcher } from '../languages/words';
import { findLabelled } from './labels';
import { endsWith, type Notice } from './notice';

const IDENTIFIER =
    /^(?:[.:#(°º ]|n[or°º]\b\.?|is |ist |lautet )*((?:F[VTA] )?[a-z\d*•](?:[\w*•/.-]{0,38}[a-z\d])?)((?: \d{2,5}\b){0,5})/i;

/** The notice's rows, after its subject as a row of its own. */
export function rowsWithSubject({ subject, rows }: Notice): Row[] {
    return [rowOf([{ text: subject, column: 0 }], -1, false), rowOf([], -1, false), ...rows];
}

function readIdentifier(text: string, notice: Notice): string | undefined {
    const [, first = '', groups = ''] = IDENTIFIER.exec(text) ?? [];
    if (!/\d/.test(first) || first.length < 2) return undefined;
    const [figure] = notice.figuresIn(text);
    if (figure?.start === 0 && figure.end >= first.length) return undefined;
    return /^\d{2,5}$/.test(first) ? first + groups : first;
}

/** The longest label is the surest: "Invoice number" before "Invoice". One after `otherLeads` names something else. */
export function findIdentifier(notice: Notice, labels: WordMatcher, otherLeads?: WordMatcher): string | undefined {
    return findLabelled(rowsWithSubject(notice), labels, (text) => readIdentifier(text, notice))
        .filter(({ before }) => !otherLeads || !endsWith(before, otherLeads, notice))
        .filter(({ place, label }) => place !== 'below' || /[ #.-]|n(?:umme)?r$/i.test(label))
        .sort((one, other) => other.label.length - one.label.length)[0]?.value;
}
