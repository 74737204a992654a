import { deflateRawSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { packBody, unpackBody } from '@/reading/packed-body';

const BODY = {
    html: '<div data-body>\n"Grüße" – 😀\n<img src="<#0>"></div>',
    text: 'Two\nlines',
    pictures: ['https://shop.example/logo.png'],
    trackersRemoved: 1,
};

test('a packed body opens as it was', () => {
    expect(unpackBody(new Uint8Array(packBody(BODY)))).toEqual(BODY);
    expect(unpackBody(packBody({ ...BODY, html: '' }))).toEqual({ ...BODY, html: '' });
});

test('a body that an earlier release deflated still opens', () => {
    expect(unpackBody(deflateRawSync(JSON.stringify(BODY), { level: 1 }))).toEqual(BODY);
});
