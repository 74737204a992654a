import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHEET_ID, type MailFrameProps } from '../mailDocument';

/** No script runs inside the frame, so this page fits it and watches its links from outside. */
export function MailFrame({ page, onLink }: MailFrameProps): ReactNode {
    const { t } = useTranslation();
    const [height, setHeight] = useState(120);

    const watch = ({ contentDocument: mail, contentWindow }: HTMLIFrameElement): void => {
        const sheet = mail?.getElementById(SHEET_ID);
        if (!mail || !sheet) return;
        let width = 0;
        const fit = (): void => {
            // A change of height is our own doing. Answering it would grow a mail that is sized in vh for ever.
            if (width === mail.documentElement.clientWidth) return;
            width = mail.documentElement.clientWidth;
            const scale = Math.min(1, width / sheet.scrollWidth);
            sheet.style.transform = `scale(${scale})`;
            if (width > 0) setHeight(Math.ceil(sheet.scrollHeight * scale));
        };
        contentWindow?.addEventListener('resize', fit);
        mail.addEventListener('click', (event) => {
            const link = (event.target as Element).closest<HTMLAnchorElement>('a[href]');
            if (!link) return;
            event.preventDefault();
            onLink(link.href);
        });
        fit();
    };
    return (
        <iframe
            // A new frame for each page, or the browser's history would gain an entry.
            key={page}
            title={t('mail.body')}
            sandbox="allow-same-origin"
            srcDoc={page}
            onLoad={({ currentTarget }) => watch(currentTarget)}
            style={{ border: 0, width: '100%', height }}
        />
    );
}
