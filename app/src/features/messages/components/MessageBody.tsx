import { useMemo, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { usePalette } from '@/hooks/usePalette';
import { serverUrl } from '@/stores/useDeviceStore';
import { mailDocument } from '../mailDocument';
import { MailFrame } from './MailFrame';
import { confirmLink } from './confirmLink';

export function MessageBody({ html }: { html: string }): ReactNode {
    const { scheme } = usePalette();
    const page = useMemo(() => mailDocument(html, scheme, serverUrl()), [html, scheme]);
    if (html.trim() === '') return null;
    return (
        <Card>
            <MailFrame page={page} onLink={confirmLink} />
        </Card>
    );
}
