/** The page in which a sanitised body is shown. Its policy is a second guard: it can load only our server's pictures. */
import palettes from '../../../colors.json';

/** The element that holds the mail. A frame scales it down if it is still too wide, and takes its height. */
export const SHEET_ID = 'pfmail-sheet';

export interface MailFrameProps {
    page: string;
    onLink: (url: string) => void;
}

const SETS_BACKGROUND = /bgcolor=|background(-color|-image)?\s?[:=]/i;
const SETS_TEXT_COLOR = /color\s?[:=]/i;
const INVERT = 'filter: invert(1) hue-rotate(180deg)';

/** In the dark, plain mail takes our colours, coloured text is turned light, and a designed page keeps its paper. */
function colorRules(body: string, scheme: 'light' | 'dark'): string {
    const hasPaper = SETS_BACKGROUND.test(body);
    const isInverted = scheme === 'dark' && !hasPaper && SETS_TEXT_COLOR.test(body);
    const ground = palettes[hasPaper ? 'light' : scheme].surface;
    const { ink, accent, outline } = palettes[hasPaper || isInverted ? 'light' : scheme];
    return `
        html { background: ${ground}; }
        body { color: ${ink}; }
        a { color: ${accent}; }
        blockquote { border-left: 3px solid ${outline}; }
        ${isInverted ? `#${SHEET_ID}, img { ${INVERT}; }` : ''}`;
}

// The cap is in vw because a percentage does not hold a table inside another table.
const LAYOUT_RULES = `
    html { overflow: hidden; -webkit-text-size-adjust: 100%; }
    html, body { margin: 0 !important; padding: 0 !important; height: auto !important; }
    body { font: 15px/1.45 system-ui, sans-serif; overflow-wrap: break-word; }
    #${SHEET_ID} { display: flow-root; padding: 14px 16px; transform-origin: 0 0; }
    #${SHEET_ID} > :first-child { margin-top: 0; }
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
