import { escapeHtml } from './escape';
import { linkAttributes } from './links';

const MAX_QUOTE_DEPTH = 10;
/** A quote's markup is far longer than its `>`. Past this many, the marks stay as they were written. */
const MAX_QUOTES = 2000;
const QUOTE_MARKS = new RegExp(`^(?:> ?){1,${MAX_QUOTE_DEPTH}}`);
const WEB_ADDRESS = /\b((?:https?:\/\/|www\.)[^\s<>"]{1,4096})/i;
const SENTENCE_PUNCTUATION = ".,;:!?'*]";
const QUOTE_START = '<blockquote style="margin:0;padding-left:12px;border-left:3px solid #8193b1;">';

/** Shows plain text as written, with links that can be tapped and quoted lines set off. */
export function htmlOfPlainText(text: string): string {
    let html = '';
    let depth = 0;
    let quotes = 0;
    for (const line of text.trimEnd().split(/\r?\n/)) {
        const marks = quotes < MAX_QUOTES ? (QUOTE_MARKS.exec(line)?.[0] ?? '') : '';
        const lineDepth = marks.replaceAll(' ', '').length;
        html += lineDepth > depth ? QUOTE_START.repeat(lineDepth - depth) : '</blockquote>'.repeat(depth - lineDepth);
        html += `${withLinks(line.slice(marks.length))}\n`;
        quotes += Math.max(0, lineDepth - depth);
        depth = lineDepth;
    }
    return `<div style="white-space:pre-wrap;overflow-wrap:anywhere;">${html}${'</blockquote>'.repeat(depth)}</div>`;
}

function withLinks(line: string): string {
    return line
        .split(WEB_ADDRESS)
        .map((part, index) => (index % 2 === 0 ? escapeHtml(part) : linkOf(part)))
        .join('');
}

function linkOf(candidate: string): string {
    const punctuation = candidate.includes('(') ? SENTENCE_PUNCTUATION : `${SENTENCE_PUNCTUATION})`;
    let end = candidate.length;
    while (punctuation.includes(candidate[end - 1]!)) end--;
    const address = candidate.slice(0, end);
    const attributes = linkAttributes(/^www/i.test(address) ? `https://${address}` : address);
    return `<a${attributes}>${escapeHtml(address)}</a>${escapeHtml(candidate.slice(end))}`;
}
