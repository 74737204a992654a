/** The page in which a sanitised body is shown. Its policy is a second guard: it can load only our server's pictures. */
import palettes from '../../../colors.json';

/** The element that holds the mail. A frame scales it down if it is still too wide, and takes its height. */
export const SHEET_ID = 'pfmail-sheet';

export interface MailFrameProps {
    page: string;
    onLink: (url: string) => void;
}

const SETS_COLOURS = /(color|background(-image)?)\s?[:=]/i;

export const hasOwnColours = (body: string): boolean => SETS_COLOURS.test(body);

/** Plain mail takes our colours. In the dark, mail with its own has its lightness turned round, all but its pictures. */
function colorRules(body: string, scheme: 'light' | 'dark'): string {
    const isInverted = scheme === 'dark' && hasOwnColours(body);
    const { ink, accent, outline } = palettes[isInverted ? 'light' : scheme];
    const inversion = `
        #${SHEET_ID} { filter: invert(0.88) hue-rotate(180deg); }
        img { filter: invert(1) hue-rotate(180deg); }`;
    return `
        html { background: ${palettes[scheme].surface}; }
        body { color: ${ink}; }
        a { color: ${accent}; }
        blockquote { border-left: 3px solid ${outline}; }
        ${isInverted ? inversion : ''}`;
}

// The cap is in vw because a percentage does not hold a table inside another table.
const LAYOUT_RULES = `
    html { overflow: hidden; -webkit-text-size-adjust: 100%; }
    html, body { margin: 0 !important; padding: 0 !important; height: auto !important; }
    body { font: 15px/1.45 system-ui, sans-serif; overflow-wrap: break-word; }
    #${SHEET_ID} { display: flow-root; padding: 14px 16px; transform-origin: 0 0; }
    #${SHEET_ID} > :first-child, #${SHEET_ID} > div:first-child > :first-child { margin-top: 0; }
    img { max-width: 100%; height: auto; }
    a { overflow-wrap: anywhere; }
    pre { white-space: pre-wrap; }
    blockquote { margin: 8px 0; padding-left: 12px; }
    @media (max-width: 640px) {
        table, td, div { min-width: 0 !important; }
        table, div[style*='width'] { max-width: calc(100vw - 32px) !important; }
    }`;

export function mailDocument(body: string, scheme: 'light' | 'dark', serverUrl: string): string {
    const policy = `default-src 'none'; img-src ${serverUrl} data:; style-src 'unsafe-inline'; form-action 'none'`;
    // Pictures have paths from the server's root. The server's own web app is there already, and may not set a base.
    const base = globalThis.location?.origin === serverUrl ? '' : `href="${serverUrl}/"`;
    return `<!doctype html>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${policy}">
        <meta http-equiv="x-dns-prefetch-control" content="off">
        <meta name="referrer" content="no-referrer">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <base ${base} target="_blank">
        <style>${LAYOUT_RULES}${colorRules(body, scheme)}</style>
        <div id="${SHEET_ID}" dir="auto">${body}</div>`;
}
