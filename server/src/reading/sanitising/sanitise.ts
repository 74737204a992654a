import type { ParsedMail } from '../parse';
import { htmlOfPlainText } from './plain-text';
import { readStyles } from './styles';
import { visibleText } from './visible-text';
import { writeHtml } from './write-html';

export interface SanitisedBody {
    /** A fragment that loads and runs nothing. `fillPictures` turns its picture references into URLs. */
    html: string;
    text: string;
    /** Each distinct source that the html refers to, by index: an http(s) URL or `cid:…`. */
    pictures: string[];
    trackersRemoved: number;
}

export function sanitiseBody({ email, html }: ParsedMail): SanitisedBody {
    const plainText = email.text?.trim() ? email.text : '';
    if (!html) return { html: htmlOfPlainText(plainText), text: plainText, pictures: [], trackersRemoved: 0 };
    const styles = readStyles(html);
    return { ...writeHtml(html, styles), text: plainText || visibleText(html, styles) };
}
