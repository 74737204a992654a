/** What stands between a draft and Send, by the server's own rules, so that it is known offline too. */
import { t } from 'i18next';
import { ValidationError, type Schema } from 'yup';
import { requestOf, type Draft } from '@/stores/useDraftStore';
import type { Address } from '@pfmail/common/addresses';
import { fitInOneMessage, recipientSchema, recipientsOf, sendLaterRange, sendSchema } from '@pfmail/common/sending';

export const RECIPIENT_FIELDS = ['to', 'cc', 'bcc'] as const;
export type RecipientFieldName = (typeof RECIPIENT_FIELDS)[number];

function complaintOf(schema: Schema, value: unknown): string | undefined {
    try {
        schema.validateSync(value);
        return undefined;
    } catch (error) {
        if (error instanceof ValidationError) return error.message;
        throw error;
    }
}

export function recipientProblem(draft: Draft, field: RecipientFieldName): string | undefined {
    if (field === 'to' && recipientsOf(draft).length === 0) return t('compose.needsRecipient');
    return draft[field].map((email) => complaintOf(recipientSchema, email)).find(Boolean);
}

export function draftProblem(draft: Draft, sender: Address | undefined): string | undefined {
    if (sender?.disabled) return t('compose.addressOff', { email: sender.email });
    if (!fitInOneMessage(draft.attachments)) return t('compose.tooLarge');
    if (draft.sendAt && Date.parse(draft.sendAt) < sendLaterRange(Date.now()).earliest) return t('compose.tooSoon');
    return complaintOf(sendSchema, { ...requestOf(draft), id: draft.id });
}
