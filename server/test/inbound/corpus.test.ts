import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import PostalMime from 'postal-mime';
import { expect, test } from 'vitest';
import { serverWithAnn } from '../support/fixtures';

const CORPUS = '../shared/mail-corpus';
const wordsOf = (text = '') => text.toLowerCase().match(/\p{L}{4,}/gu) ?? [];
const withoutMarkup = (html = '') =>
    html.replace(/<(style|script|title)\b[^]*?<\/\1>|<!--[^]*?-->|<[^>]*>|&#?\w+;/gi, ' ');

test.skipIf(!existsSync(CORPUS))(
    'every message of the corpus is listed, and opens with its subject and text',
    async () => {
        const { server, ann } = await serverWithAnn();
        const files = readdirSync(CORPUS, { recursive: true, encoding: 'utf8' }).filter((file) =>
            file.endsWith('.eml'),
        );
        for (const file of files) {
            const raw = readFileSync(join(CORPUS, file));
            const message = await server.deliver(ann, { raw, envelope: { from: 'tom@okafor.example', to: ann.email } });
            const { subject = '', text, html } = await PostalMime.parse(raw, { forceRfc822Attachments: true });
            expect.soft(message.subject, file).toBe(subject.replace(/\s+/g, ' ').trim());

            // Hidden text is left out on purpose, and a tag or an entity may split a word.
            const shown = `${message.text} ${message.bodyHtmlSanitised}`.toLowerCase();
            const words = wordsOf(html ? withoutMarkup(html) : text);
            const lost = words.filter((word) => !shown.includes(word));
            expect.soft(lost.length, `${file} lost: ${lost}`).toBeLessThanOrEqual(words.length / 10);
            expect
                .soft(message.attachments, file)
                .not.toContainEqual(expect.objectContaining({ filename: 'original.eml' }));
        }
        expect([...(await ann.list()), ...(await ann.list('junk'))]).toHaveLength(files.length);
    },
);
