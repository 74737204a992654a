import { v7 as newId } from 'uuid';
import { readProfile } from '@/accounts/users';
import { Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import type { AssistantSuggestion } from '@pfmail/common/assistant';

const MAX_SUGGESTIONS = 50;

export async function suggestChanges(mailbox: Mailbox, text: string): Promise<AssistantSuggestion[]> {
    if (!(await readProfile(mailbox)).settings.assistantEnabled) {
        throw new Refusal(403, 'assistant_off', 'The assistant is turned off in Settings.');
    }
    const corrections = await mailbox.assistant.correct(text).catch((error: unknown) => {
        mailbox.log.error({ error }, 'the assistant failed');
        // Not 503, which tells the app that the whole server is out of reach.
        throw new Refusal(424, 'assistant_unavailable', 'Suggestions unavailable');
    });
    return corrections.slice(0, MAX_SUGGESTIONS).map((one) => ({ id: newId(), ...one, state: 'pending' }));
}
