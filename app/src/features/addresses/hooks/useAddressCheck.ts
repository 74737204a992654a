import { useEffect, useState } from 'react';
import { api } from '@/services/api';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { findAddressProblem, nearestSpelling } from '@pfmail/common/address-rules';
import type { AddressCheck, Unavailability } from '@pfmail/common/addresses';

export type AddressStatus = 'untouched' | 'checking' | 'free' | 'unknown' | Unavailability;

export interface LiveCheck {
    status: AddressStatus;
    /** Local parts that the server last said were free. */
    suggestions: string[];
    /** An allowed spelling of a name that breaks a rule. It may be taken. */
    nearest: string | null;
    checkAgain: () => void;
    /** For when someone else's claim came first. It fetches new suggestions. */
    markTaken: () => void;
}

/** Longer than the gap between two keys, so that a word costs one call. */
const PAUSE_MS = 250;
const TIMEOUT_MS = 8000;

/** Follows a cleaned local part as it is typed. The rules are judged on the device, and only the rest is asked. */
export function useAddressCheck(local: string, name: string, mailDomain: string): LiveCheck {
    const [answer, setAnswer] = useState<{ local: string; status: AddressStatus } | null>(null);
    const [suggestions, setSuggestions] = useState<string[]>([]);
    const [attempt, setAttempt] = useState(0);
    const isOnline = useConnectionStore((store) => store.isOnline);
    const problem = local === '' ? null : findAddressProblem(local, mailDomain);
    // With a broken rule there is nothing to ask about the text, but ideas from the person's name still help.
    const asked = problem ? '' : local;

    useEffect(() => {
        const request = new AbortController();
        const ask = async (): Promise<void> => {
            const options = { params: { local: asked, name }, signal: request.signal, timeout: TIMEOUT_MS };
            const check = await api.get<AddressCheck>('/addresses/check', options).then(
                ({ data }) => data,
                () => null,
            );
            if (request.signal.aborted) return;
            setAnswer({ local: asked, status: check ? (check.reason ?? 'free') : 'unknown' });
            setSuggestions(check?.suggestions ?? []);
        };
        const timer = setTimeout(ask, PAUSE_MS);
        return () => {
            clearTimeout(timer);
            request.abort();
        };
    }, [asked, name, attempt, isOnline]);

    const askAgain = (status: AddressStatus): void => {
        setAnswer({ local, status });
        setSuggestions([]);
        setAttempt((count) => count + 1);
    };

    const respelled = nearestSpelling(local);
    // A suggestion is free from the moment it is tapped, unless the server then says otherwise.
    const isSuggestion = suggestions.includes(local);
    const expected = isSuggestion ? 'free' : 'checking';
    const answered = answer?.local === local ? answer.status : expected;
    return {
        status: local === '' ? 'untouched' : (problem ?? answered),
        suggestions: isSuggestion ? [] : suggestions,
        nearest: problem && !findAddressProblem(respelled, mailDomain) ? respelled : null,
        checkAgain: () => askAgain('checking'),
        markTaken: () => askAgain('taken'),
    };
}
