import { extractFindings } from '@/reading/extraction/extract';
import type { Findings } from '@/reading/extraction/findings';
import { parseMail, type ParsedMail } from '@/reading/parse';

export interface Draft {
    from?: string;
    subject: string;
    /** HTML if it starts with a tag. Lines lose the indent that the first one has. */
    body: string;
    headers?: string[];
    files?: { type: string; name: string; content: string }[];
}

function bodyPart(body: string): string {
    const [, indent = ''] = /^\n( *)/.exec(body) ?? [];
    const text = body.replaceAll(`\n${indent}`, '\n').trim();
    return `Content-Type: text/${text.startsWith('<') ? 'html' : 'plain'}; charset=utf-8\n\n${text}`;
}

/** Written on Monday 1 March 2027. */
export function rawMessage({ from = 'Acme <hello@acme.example>', subject, body, headers = [], files }: Draft): string {
    const head = [`From: ${from}`, `Subject: ${subject}`, 'Date: Mon, 1 Mar 2027 09:00:00 +0000', ...headers].join(
        '\n',
    );
    if (!files) return `${head}\n${bodyPart(body)}`;
    const attached = files.map(
        ({ type, name, content }) =>
            `Content-Type: ${type}; name="${name}"\nContent-Disposition: attachment\n` +
            `Content-Transfer-Encoding: base64\n\n${Buffer.from(content).toString('base64')}`,
    );
    const parts = [bodyPart(body), ...attached].map((part) => `--part\n${part}\n`).join('');
    return `${head}\nContent-Type: multipart/mixed; boundary=part\n\n${parts}--part--\n`;
}

export function parsedMessage(draft: Draft): Promise<ParsedMail> {
    return parseMail(Buffer.from(rawMessage(draft)));
}

export async function findingsIn(draft: Draft): Promise<Findings> {
    return extractFindings(await parsedMessage(draft), new Date('2027-03-01T09:00:05Z'));
}

export function table(...rows: string[][]): string {
    return `<table>${rows.map((cells) => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`).join('')}</table>`;
}

export function jsonLd(item: object): string {
    return `<script type="application/ld+json">${JSON.stringify(item)}</script>`;
}

/** A one-page PDF whose rows have their cells 200 points apart, written last row first. */
export function pdfFile(...rows: string[][]): NonNullable<Draft['files']>[number] {
    const text = rows
        .flatMap((cells, row) =>
            cells.map((cell, column) => `BT /F 10 Tf ${40 + 200 * column} ${800 - 14 * row} Td (${cell}) Tj ET`),
        )
        .reverse()
        .join('\n');
    const objects = [
        '<< /Type /Catalog /Pages 2 0 R >>',
        '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
        '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F 5 0 R >> >> >>',
        `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
        '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ].map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`);
    const content = `%PDF-1.4\n${objects.join('')}trailer\n<< /Root 1 0 R >>\n%%EOF`;
    return { type: 'application/octet-stream', name: 'Document.PDF', content };
}
