import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHEET_ID, type MailFrameProps } from '../mailDocument';

/** No script runs inside the frame, so this page fits it and watches its links from outside. */
function watch(
    mail: Document,
    sheet: HTMLElement,
    onHeight: (height: number) => void,
    onLink: MailFrameProps['onLink'],
): void {
    let width = 0;
    const fit = (): void => {
        width = mail.documentElement.clientWidth;
        const scale = Math.min(1, width / sheet.scrollWidth);
        sheet.style.transform = `scale(${scale})`;
        if (width > 0) onHeight(Math.ceil(sheet.scrollHeight * scale));
    };
    // A change of height is our own doing. Answering it would grow a mail that is sized in vh for ever.
    mail.defaultView?.addEventListener('resize', () => width !== mail.documentElement.clientWidth && fit());
    for (const pictureEvent of ['load', 'error']) mail.addEventListener(pictureEvent, fit, true);
    mail.addEventListener('click', (event) => {
        const link = (event.target as Element).closest<HTMLAnchorElement>('a[href]');
        if (!link) return;
        event.preventDefault();
        onLink(link.href);
    });
    fit();
}

export function MailFrame({ page, onLink }: MailFrameProps): ReactNode {
    const { t } = useTranslation();
    const [height, setHeight] = useState(120);
    const frame = useRef<HTMLIFrameElement>(null);

    // The frame's own load event waits for every picture, and on a slow network the text must not.
    useEffect(() => {
        let request = requestAnimationFrame(function watchOnceParsed() {
            const mail = frame.current?.contentDocument;
            const sheet = mail?.getElementById(SHEET_ID);
            if (mail && sheet && mail.readyState !== 'loading') watch(mail, sheet, setHeight, onLink);
            else request = requestAnimationFrame(watchOnceParsed);
        });
        return () => cancelAnimationFrame(request);
    }, [page, onLink]);

    return (
        <iframe
            // A new frame for each page, or the browser's history would gain an entry.
            key={page}
            ref={frame}
            title={t('mail.body')}
            sandbox="allow-same-origin"
            srcDoc={page}
            style={{ border: 0, width: '100%', height }}
        />
    );
}
