import type { ReactNode } from 'react';
import type { ScreenProps } from '@/routes';
import { MessageView } from '../components/MessageView';

export function MessageScreen({ route: { params }, navigation }: ScreenProps<'Message'>): ReactNode {
    return <MessageView key={params.id} id={params.id} onLeave={navigation.goBack} />;
}
