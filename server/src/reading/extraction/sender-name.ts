import { getDomainWithoutSuffix } from 'tldts';
import type { Letter } from './documents/letter';

const DEPARTMENT =
    /(?:^|[ :|,–-]+)(?:billing|accounts?(?: receivable)?|invoic(?:es?|ing)|payments?|orders?|shipping|customer (?:service|care)|support|team|notifications?|no[- ]?reply|via .*)$/i;

/** The company behind a letter: its display name without the department, or else its domain's name. */
export function senderName({ from }: Letter): string | undefined {
    const name = from.name.includes('@') ? '' : from.name.slice(0, 100).replace(DEPARTMENT, '').replace(DEPARTMENT, '');
    const domain = getDomainWithoutSuffix(from.address.split('@').at(-1) ?? '') ?? '';
    return name || domain.charAt(0).toUpperCase() + domain.slice(1) || undefined;
}

export type SenderKind = 'billing' | 'marketing';

const SENDER_KINDS: [SenderKind, RegExp][] = [
    ['marketing', /news|offer|deal|promo|market|editor|angebot|nieuwsbrief/],
    [
        'billing',
        /bill|invoic|statement|payment|account|renew|rechnung|buchhalt|fa[ckt]?tu[ur]|compta|no.?reply|not.?reply/,
    ],
];

/** What the name of the sender's mailbox says that it is for. */
export function senderKindOf({ from }: Letter): SenderKind | undefined {
    const [mailbox = ''] = from.address.split('@');
    return SENDER_KINDS.find(([, stems]) => stems.test(mailbox))?.[0];
}
