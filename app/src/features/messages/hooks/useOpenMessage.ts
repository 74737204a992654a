import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';
import { unsavedDraft } from '@/stores/useDraftStore';
import { useMessageStore } from '@/stores/useMessageStore';

interface ReadingPane {
    shownId: string | null;
    show: (id: string) => void;
}

/** Set while a list has a message pane beside it. */
export const ReadingPaneContext = createContext<ReadingPane | null>(null);

/** An unread draft came back because it could not be sent, and only its message view says why. */
function opensInCompose(id: string): boolean {
    const row = useMessageStore.getState().rows[id];
    return unsavedDraft(id) !== undefined || (row?.state === 'draft' && row.isRead);
}

/** Opens a message beside the list on a wide window, and over it otherwise. A draft opens in Compose. */
export function useOpenMessage(): (id: string) => void {
    const navigation = useNavigation();
    const show = useContext(ReadingPaneContext)?.show;
    return useCallback(
        (id) => {
            if (opensInCompose(id)) navigation.navigate('Compose', { mode: 'draft', id });
            else if (show) show(id);
            else navigation.navigate('Message', { id });
        },
        [show, navigation],
    );
}
