import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/routes';
import { useMessage } from '@/stores/useMessageStore';
import { ComposeForm } from '../components/ComposeForm';

export function ComposeScreen({ route: { params } }: ScreenProps<'Compose'>): ReactNode {
    const message = useMessage(params?.id ?? '');
    // Held from the start, so that a later change to the message does not disturb the form.
    const [source] = useState(params && message && { mode: params.mode, message });
    return <ComposeForm source={source} />;
}
