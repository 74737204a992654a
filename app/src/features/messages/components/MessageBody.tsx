import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { usePalette } from '@/hooks/usePalette';
import { serverUrl } from '@/stores/useDeviceStore';
import type { Message } from '@pfmail/common/messages';
import { hasOwnColours, mailDocument } from '../mailDocument';
import { MailFrame } from './MailFrame';
import { confirmLink } from './confirmLink';

export function MessageBody({ message: { bodyHtmlSanitised: html, bookings } }: { message: Message }): ReactNode {
    const { t } = useTranslation();
    const { scheme } = usePalette();
    const hasPictures = html.includes('<img');
    // A booking's picture may be a code for a scanner, which needs its white paper.
    const [isOriginal, setOriginal] = useState(bookings.length > 0 && hasPictures);
    const offersChoice = scheme === 'dark' && (hasPictures || hasOwnColours(html));
    const page = useMemo(
        () => mailDocument(html, isOriginal ? 'light' : scheme, serverUrl()),
        [html, isOriginal, scheme],
    );
    if (html.trim() === '') return null;
    return (
        <Card>
            {offersChoice && (
                <Button
                    variant="text"
                    className="mx-2 self-end"
                    icon={isOriginal ? 'moon-outline' : 'sunny-outline'}
                    label={t(isOriginal ? 'mail.darkColours' : 'mail.originalColours')}
                    onPress={() => setOriginal(!isOriginal)}
                />
            )}
            <MailFrame page={page} onLink={confirmLink} />
        </Card>
    );
}
