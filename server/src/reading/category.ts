/** Which group a message belongs to. In doubt it belongs to none, since a person's mail must never be grouped. */
import type { Category } from '@pfmail/common/messages';
import { NOTIFYING_SENDERS, RECEIPT_SUBJECTS, ROBOT_SENDERS, SHOP_SENDERS } from './category-words';
import { phrases, wordMatcher } from './extraction/languages/words';
import type { Heading } from './heading';
import { headerOf, type ParsedMail } from './parse';

const receiptSubjects = wordMatcher(Object.values(RECEIPT_SUBJECTS).flatMap(phrases));
const robotSenders = wordMatcher(phrases(ROBOT_SENDERS));
const notifyingSenders = wordMatcher(phrases(NOTIFYING_SENDERS));
const shopSenders = wordMatcher(phrases(SHOP_SENDERS));

const REPLY_OR_FORWARD = /^(re|aw|odp|fwd?|wg|tr|rv|enc)\s?:/i;

export function categoryOf(mail: ParsedMail, { from, subject, listId, listUnsubscribe }: Heading): Category {
    const header = (name: string): string => headerOf(mail, name)?.toLowerCase() ?? '';
    const sender = from.slice(0, from.lastIndexOf('@'));
    const autoSubmitted = header('auto-submitted');
    // An away note or a bounce answers the user's own mail (RFC 3834 §5, RFC 6522).
    if (autoSubmitted.startsWith('auto-replied') || header('content-type').startsWith('multipart/report'))
        return 'none';

    const isNotice = autoSubmitted.startsWith('auto-') || notifyingSenders.test(sender);
    const isRobot = isNotice || robotSenders.test(sender);
    // People write to a list that takes posts (RFC 2369 §3.4).
    const isConversation = header('list-post').includes('<') || REPLY_OR_FORWARD.test(subject);
    if (isConversation) return isRobot ? 'notification' : 'none';

    const isBulk = listId !== null || listUnsubscribe !== null || /^(bulk|list)/.test(header('precedence'));
    if ((isRobot || isBulk || shopSenders.isExactly(sender)) && receiptSubjects.test(subject)) return 'receipt';
    if (isBulk && !isNotice) return 'newsletter';
    return isRobot ? 'notification' : 'none';
}
