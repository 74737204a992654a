import { useCallback, useState } from 'react';
import { describeError } from '@/services/api';

interface Task {
    /** Resolves to whether the work succeeded, and never rejects. */
    run: (work: () => Promise<unknown> | unknown) => Promise<boolean>;
    isBusy: boolean;
    /** Why the last run failed, in words for the user. */
    error: string | null;
}

/** The progress and failure of work that a screen waits for. */
export function useTask(): Task {
    const [state, setState] = useState<Omit<Task, 'run'>>({ isBusy: false, error: null });
    const run = useCallback<Task['run']>(async (work) => {
        setState({ isBusy: true, error: null });
        try {
            await work();
            setState({ isBusy: false, error: null });
            return true;
        } catch (error) {
            setState({ isBusy: false, error: describeError(error) });
            return false;
        }
    }, []);
    return { run, ...state };
}
