import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { ScreenProps } from '@/routes';
import { keepDraft, saveDrafts, type Draft } from '@/stores/useDraftStore';

/** A function gets the draft as it is by then, for a change that follows a wait. */
export type Edit = (change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

interface OpenDraft {
    draft: Draft;
    edit: Edit;
    /** Hands the draft over for good, and leaves the screen. A second tap, or a late edit, then does nothing. */
    finish: (handOver: (draft: Draft) => void) => void;
}

/** The draft in the form. Every edit is kept on the device, and leaving the screen or the app sends it to the server. */
export function useDraft(start: Draft): OpenDraft {
    const navigation = useNavigation<ScreenProps<'Compose'>['navigation']>();
    const [draft, setDraft] = useState(start);
    const latest = useRef<Draft | null>(start);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', saveDrafts);
        return () => {
            subscription.remove();
            saveDrafts();
        };
    }, []);

    const edit = useCallback<Edit>(
        (change) => {
            const before = latest.current;
            if (!before) return;
            // From now on, reloading the page opens this draft.
            if (before === start) navigation.setParams({ mode: 'draft', id: start.id });
            const changedAt = new Date(Math.max(Date.now(), Date.parse(before.changedAt) + 1)).toISOString();
            latest.current = { ...before, ...(typeof change === 'function' ? change(before) : change), changedAt };
            setDraft(latest.current);
            keepDraft(latest.current);
        },
        [navigation, start],
    );

    const finish: OpenDraft['finish'] = (handOver) => {
        if (!latest.current) return;
        handOver(latest.current);
        latest.current = null;
        navigation.goBack();
    };
    return { draft, edit, finish };
}
