import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { serverWithAnn } from '../support/fixtures';
import { textOfTables } from '../support/tables';

/** Each is in another place of the message. */
const SECRETS = /quincesubject|marrowbody|zebediah|hollowfen|perpetua|tamarindfile|gooseberrybytes|sorrelthread/gi;

function textOfFolder(folder: string) {
    const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path));
    return paths.map((path) => path + (statSync(path).isFile() ? readFileSync(path, 'latin1') : '')).join('\n');
}

test('no subject, body, correspondent or attachment name is in the data folder, a table or the log', async () => {
    const { server, ann } = await serverWithAnn();
    server.authorise('hollowfen.example');
    const message = await server.deliver(ann, {
        from: 'Zebediah <zebediah@hollowfen.example>',
        cc: 'perpetua@hollowfen.example',
        envelope: { from: 'zebediah@hollowfen.example', to: ann.email },
        subject: 'Your bill quincesubject',
        messageId: '<sorrelthread@hollowfen.example>',
        text: 'marrowbody. Amount due: £42.50. Please pay by 9 March 2040.',
        attachments: [{ filename: 'tamarindfile.txt', content: 'gooseberrybytes\n'.repeat(40_000) }],
    });
    await ann.get(`/attachments/${message.attachments[0].id}`);
    await ann.call('GET', '/search?q=marrowbody');
    await expect(server.sendMail({ from: 'zebediah@hollowfen.example', to: 'perpetua@mail.test' })).rejects.toThrow();
    expect(JSON.stringify(message)).toMatch(/quincesubject/);

    const tables = await textOfTables(server.running.services);
    expect(tables).toContain(message.id);
    expect(tables.match(SECRETS)).toBeNull();
    const files = textOfFolder(server.env.DATA_DIR!);
    expect(files.length).toBeGreaterThan(500_000);
    expect(files.match(SECRETS)).toBeNull();
    expect(server.logLines.join('').match(SECRETS)).toBeNull();
    expect(server.logLines.join('')).not.toContain(ann.email);
});
