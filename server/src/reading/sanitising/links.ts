import { escapeHtml } from './escape';

const LINK_PROTOCOLS = new Set(['http:', 'https:', 'mailto:', 'tel:']);

/** The attributes of a link that is safe to show. Relative links would lead to our own server, so they get none. */
export function linkAttributes(href: string): string {
    const url = URL.parse(href);
    if (!url || !LINK_PROTOCOLS.has(url.protocol)) return '';
    return ` href="${escapeHtml(url.href)}" target="_blank" rel="noopener noreferrer"`;
}
