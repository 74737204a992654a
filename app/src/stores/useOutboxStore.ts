/**
 * The outbox: a saved queue of calls, sent in order. Each shows in its store at once, is shown again over whatever
 * is loaded while it waits, and is taken back with a banner if the server refuses it.
 */
import type { AxiosRequestConfig } from 'axios';
import { t } from 'i18next';
import { api, describeError, isUnreachable, statusOf } from '@/services/api';
import { newId } from '@/services/ids';
import type { Topic } from '@pfmail/common/api';
import { MINUTE_MS, SECOND_MS } from '@pfmail/common/time';
import { refreshTopic, registerStore, watchMailbox } from './registry';
import { createSavedStore, shareBetweenTabs } from './savedStore';
import { hideToast, showNotice } from './useFeedbackStore';

export interface QueuedCall<Input = unknown> {
    id: string;
    name: string;
    input: Input;
    /** How often the server has failed on it. */
    failures: number;
}

interface ActionDefinition<Input, Answer> {
    /** Saved with each call, so it must stay the same from one release to the next. */
    name: string;
    /** The topics of the stores that it changes. */
    topics: Topic[];
    /** May run more than once, so the server must treat a repeat as one call. `withdrawCall` aborts the signal. */
    send: (input: Input, signal: AbortSignal) => Promise<Answer>;
    /** Shows the change. It runs again after each load, so it sets values and never adds or toggles. */
    apply: (input: Input) => void;
    /** Takes the change back. Keep what it needs in the input. */
    revert: (input: Input) => void;
    onSent?: (answer: Answer, input: Input) => void;
    /** Replaces the usual banner. */
    onRefused?: (error: unknown, input: Input) => void;
}

export interface QueuedAction<Input> {
    /** The input is saved as JSON. */
    (input: Input): void;
    /** This action's calls among the outbox's, for a screen that shows what waits. */
    among: (calls: QueuedCall[]) => QueuedCall<Input>[];
}

/** A call that the server keeps failing on is given up, so that it cannot hold back the rest for ever. */
const MAX_FAILURES = 5;
const PASSING_REFUSALS = [408, 429];

export const useOutboxStore = createSavedStore<{ calls: QueuedCall[] }>('outbox', () => ({ calls: [] }));
shareBetweenTabs('outbox');
registerStore(useOutboxStore, { refresh: startAfresh, onWipe: () => clearTimeout(retryTimer) });

const definitions = new Map<string, ActionDefinition<unknown, unknown>>();
/** For each load under way, the calls sent since it began, which its answer may not reflect. */
const sentDuringLoads = new Set<QueuedCall[]>();
let flushing: Promise<void> | undefined;
let callInFlight: QueuedCall | undefined;
let attempt: AbortController | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let retryDelayMs = SECOND_MS;

const waitingCalls = (): QueuedCall[] => useOutboxStore.getState().calls;

function enqueue(name: string, input: unknown): void {
    useOutboxStore.setState({ calls: [...waitingCalls(), { id: newId(), name, input, failures: 0 }] });
    definitions.get(name)?.apply(input);
    void flushOutbox();
}

export function defineQueuedAction<Input, Answer = unknown>(
    definition: ActionDefinition<Input, Answer>,
): QueuedAction<Input> {
    const { name } = definition;
    definitions.set(name, definition as ActionDefinition<unknown, unknown>);
    const queue = (input: Input): void => enqueue(name, input);
    const among = (calls: QueuedCall[]): QueuedCall<Input>[] =>
        calls.filter((call): call is QueuedCall<Input> => call.name === name);
    return Object.assign(queue, { among });
}

function applyAgain(calls: QueuedCall[], topics: Topic[]): void {
    for (const { name, input } of calls) {
        const definition = definitions.get(name);
        if (definition?.topics.some((topic) => topics.includes(topic))) definition.apply(input);
    }
}

/** How a store loads: `save` gets the answer, and then the topic's queued changes are shown over it. */
export async function loadInto<Answer>(
    topic: Topic,
    request: string | AxiosRequestConfig,
    save: (answer: Answer) => void,
): Promise<void> {
    const isSameMailbox = watchMailbox();
    const sentMeanwhile: QueuedCall[] = [];
    sentDuringLoads.add(sentMeanwhile);
    try {
        const { data } = await api.request<Answer>(typeof request === 'string' ? { url: request } : request);
        if (!isSameMailbox()) return;
        save(data);
        applyAgain([...sentMeanwhile, ...waitingCalls()], [topic]);
    } finally {
        sentDuringLoads.delete(sentMeanwhile);
    }
}

/** Takes a call out of the queue, lets `outcome` change the stores, and shows the later calls over that. */
function settle(call: QueuedCall, outcome: (definition: ActionDefinition<unknown, unknown>) => void): void {
    useOutboxStore.setState({ calls: waitingCalls().filter(({ id }) => id !== call.id) });
    const definition = definitions.get(call.name);
    if (!definition) return;
    outcome(definition);
    applyAgain(waitingCalls(), definition.topics);
}

/** Takes a call back, even one that is on its way. An earlier try may have reached the server all the same. */
export function withdrawCall(call: QueuedCall): void {
    if (call.id === callInFlight?.id) attempt?.abort();
    settle(call, ({ revert }) => revert(call.input));
}

function refuse(call: QueuedCall, error: unknown): void {
    settle(call, ({ revert, onRefused, topics }) => {
        revert(call.input);
        // A toast may still be saying that it was done.
        hideToast();
        const action = { label: t('common.retry'), onPress: () => enqueue(call.name, call.input) };
        if (onRefused) onRefused(error, call.input);
        else showNotice({ tone: 'error', title: t('common.notSaved'), text: describeError(error), action });
        for (const topic of topics) void refreshTopic({ topic });
    });
}

function retryLater(): void {
    retryTimer = setTimeout(flushOutbox, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MINUTE_MS);
}

/** After a long time offline, one more failure on reconnecting must not cost a whole minute. */
function startAfresh(): Promise<void> {
    retryDelayMs = SECOND_MS;
    return flushOutbox();
}

/** Whether the call has left the queue. */
function handleFailure(call: QueuedCall, error: unknown): boolean {
    const status = statusOf(error) ?? 0;
    // It waits for the same account to sign in again.
    if (status === 401) return false;
    if (isUnreachable(error) || PASSING_REFUSALS.includes(status)) {
        retryLater();
        return false;
    }
    if (status >= 500 && call.failures + 1 < MAX_FAILURES) {
        const counted = { ...call, failures: call.failures + 1 };
        useOutboxStore.setState({ calls: waitingCalls().map((other) => (other.id === call.id ? counted : other)) });
        retryLater();
        return false;
    }
    refuse(call, error);
    return true;
}

async function sendWaitingCalls(): Promise<void> {
    const isSameMailbox = watchMailbox();
    clearTimeout(retryTimer);
    while ((callInFlight = waitingCalls()[0])) {
        const call = callInFlight;
        const { signal } = (attempt = new AbortController());
        let answer: unknown;
        try {
            answer = await definitions.get(call.name)?.send(call.input, signal);
        } catch (error) {
            if (isSameMailbox() && (signal.aborted || handleFailure(call, error))) continue;
            return;
        }
        if (!isSameMailbox()) return;
        if (signal.aborted) continue;
        retryDelayMs = SECOND_MS;
        for (const sent of sentDuringLoads) sent.push(call);
        settle(call, ({ onSent }) => onSent?.(answer, call.input));
    }
}

/** Sends what waits, as far as it can. Whatever is left stays queued. */
export function flushOutbox(): Promise<void> {
    if (waitingCalls().length === 0) return Promise.resolve();
    flushing ??= sendWaitingCalls().finally(() => {
        flushing = undefined;
        const wasDrained = callInFlight === undefined;
        callInFlight = undefined;
        if (wasDrained) void flushOutbox();
    });
    return flushing;
}
