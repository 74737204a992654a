import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

interface ReadingPane {
    shownId: string | null;
    show: (id: string) => void;
}

/** Set while a list has a message pane beside it. */
export const ReadingPaneContext = createContext<ReadingPane | null>(null);

/** Opens a message beside the list on a wide window, and over it otherwise. */
export function useOpenMessage(): (id: string) => void {
    const navigation = useNavigation();
    const show = useContext(ReadingPaneContext)?.show;
    return useCallback((id) => (show ? show(id) : navigation.navigate('Message', { id })), [show, navigation]);
}
