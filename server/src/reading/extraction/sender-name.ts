import { getDomainWithoutSuffix } from 'tldts';
import type { Letter } from './documents/letter';
import { fold } from './languages/words';

const DEPARTMENTS = [
    '(?:customer |e-?)?(?:billing|accounts?|payments?)|accounts receivable|invoic(?:es?|ing)|receipts|collections',
    'credit control|orders?|shipping|customer (?:services?|care|support)|support|team|alerts|notifications?',
    'no[- ]?reply|via .*',
    'buchhaltung|rechnung|kundenservice|facturation|service client|facturación|fatturazione|klantenservice|faktury',
];
const DEPARTMENT = new RegExp(`(?:^|[ :|,–-]+)(?:${DEPARTMENTS.join('|')})$`, 'i');

/** The company behind a letter: its display name without the department, or else its domain's name. */
export function senderName({ from }: Letter): string | undefined {
    const name = from.name.includes('@') ? '' : from.name.slice(0, 100).replace(DEPARTMENT, '').replace(DEPARTMENT, '');
    const domain = getDomainWithoutSuffix(from.address.split('@').at(-1) ?? '') ?? '';
    return name || domain.charAt(0).toUpperCase() + domain.slice(1) || undefined;
}

export type SenderKind = 'billing' | 'marketing' | 'person';

const MARKETING_MAILBOX =
    /news|offer|oferta|offre|deal|promo|special|marketing|editor|feeds?$|digest|angebot|nieuwsbrief/;
const BILLING_MAILBOX = /bill|invoic|statement|payment|account|renew|rechnung|buchhalt|fa[ckt]?tu[ur]|compta/;
const ROBOT_MAILBOX = /not?.?repl|pas.?repondre|n(?:o|ao).?respond/;

/** What the name of the sender's mailbox says that it is for. A person's is their own name, at another's domain. */
export function senderKindOf({ from }: Letter): SenderKind | undefined {
    const [mailbox = '', domain = ''] = from.address.split('@');
    const names = fold(from.name).match(/[a-z]{3,}/g) ?? [];
    const isOwnName =
        names.length < 4 && names.some((name) => mailbox.includes(name)) && !domain.includes(names[0] ?? '');
    if (MARKETING_MAILBOX.test(mailbox)) return 'marketing';
    if (BILLING_MAILBOX.test(mailbox) || ROBOT_MAILBOX.test(mailbox)) return 'billing';
    return isOwnName && !DEPARTMENT.test(from.name) ? 'person' : undefined;
}
