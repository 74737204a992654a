import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseMail } from '@/reading/parse';
import { MAX_PICTURES } from '@/reading/sanitising/picture-list';
import { fillPictures } from '@/reading/sanitising/picture-references';
import { sanitiseBody, type SanitisedBody } from '@/reading/sanitising/sanitise';
import { runs } from './fuzz/mutations';
import { hostileMarkup } from './hostile-markup';
import { loadsIn } from './loads';

const URL = 'https://sender.example/a.png';

async function sanitise(body: string, type = 'text/html'): Promise<SanitisedBody> {
    const raw = `From: a@sender.example\r\nContent-Type: ${type}; charset=utf-8\r\n\r\n${body}`;
    const sanitised = sanitiseBody(await parseMail(Buffer.from(raw)));
    return { ...sanitised, html: fillPictures(sanitised.html, (index) => `/proxy?u=${index}`) };
}

describe('nothing in a body can load from its sender', () => {
    test.each(hostileMarkup(URL))('%s', async (markup) => {
        const { html } = await sanitise(`<p>Hello</p>${markup}`);
        expect(loadsIn(markup)).not.toEqual([]);
        expect(loadsIn(html)).toEqual([]);
        expect(html).toContain('Hello');
    });

    test('whatever HTML or CSS is generated', async () => {
        const cssPiece = fc.constantFrom(
            ...`url( URL( u\\72l( \\75rl( url src( image-set( -webkit-image-set( var( calc( ( ) [ ] { } ; : , " ' \\ \\" /**/
                /* */ < > <!-- --> </style> @import @media @font-face @supports background background-image: color:
                list-style: --x: font-family: !important red p .a body &quot; &#40; <#0>`.split(/\s+/),
            ...[' ', '\n', '\\\n', URL, `url(${URL})`, `url("${URL}")`, `"${URL}"`, 'background:', 'p{'],
        );
        const css = fc.array(cssPiece, { maxLength: 14, size: 'max' }).map((pieces) => pieces.join(''));
        const tag = fc.constantFrom(
            ...'a img div td table body svg math style noscript textarea title video source link image xmp'.split(' '),
        );
        const attribute = fc.constantFrom(...'src srcset href background poster title class onerror'.split(' '));
        const value = fc.oneof(fc.constantFrom(URL, '//sender.example/a', '/logout', 'javascript:go()'), css);
        const htmlPiece = fc.oneof(
            fc.tuple(tag, attribute, value).map(([name, key, text]) => `<${name} ${key}='${text}'>`),
            fc.tuple(tag, css).map(([name, text]) => `<${name} style="background:${text.replaceAll('"', '&quot;')}">`),
            css.map((text) => `<style>${text}</style>`),
            css.map((text) => `<style>p{${text}}</style>`),
            tag.map((name) => `</${name}>`),
            fc.constantFrom(...hostileMarkup(URL), '<!--', '-->', '<![CDATA[', '<', '"', '\0'),
        );
        const property = fc.asyncProperty(fc.array(htmlPiece, { maxLength: 8 }), async (pieces) => {
            expect(loadsIn((await sanitise(pieces.join(''))).html)).toEqual([]);
        });
        await fc.assert(property, runs(3000));
    });

    test('a sender cannot write a picture reference', async () => {
        const { html } = await sanitise(
            `&lt;#0&gt; <#0><p title="<#0>" style="font-family:'<#0>';color:<#0>">x</p><style>p{color:<#0>}</style>`,
        );
        expect(html).not.toContain('/proxy');
    });
});

describe('trackers', () => {
    test.each([
        `<img src="${URL}" width="1" height="1">`,
        `<img src="${URL}" width="0">`,
        `<img src="${URL}" style="width:1px !important; height:1px">`,
        `<img src="${URL}" style="max-height:0">`,
        `<img src="${URL}" style="display: NONE">`,
        `<img src="${URL}" style="opacity:0">`,
        `<div hidden><p><img src="${URL}" width="600"></p></div>`,
        `<div style="max-height:0;overflow:hidden"><img src="${URL}"></div>`,
        `<style>.quiet{visibility:hidden}</style><img class="quiet" src="${URL}">`,
        `<div style="display:none;background:url(${URL})"></div>`,
        '<img src="https://www.google-analytics.com/collect?v=1">',
        '<img src="https://click.sender.example/wf/open?upn=abc">',
        '<script>report()</script>',
    ])('%s is removed and counted', async (markup) => {
        const body = await sanitise(markup);
        expect(body).toMatchObject({ pictures: [], trackersRemoved: 1 });
        expect(body.html).not.toMatch(/<img|report/);
    });

    test.each([
        `<img src="${URL}" width="600" height="1">`,
        `<img src="${URL}" width="1" style="width:100%">`,
        `<style>@media (max-width:480px){.phone{display:block!important}}</style>
            <div class="phone" style="display:none"><img src="${URL}"></div>`,
        `<script type="application/ld+json">{}</script><img src="${URL}">`,
    ])('%s holds none', async (markup) => {
        expect(await sanitise(markup)).toMatchObject({ pictures: [URL], trackersRemoved: 0 });
    });
});

describe('a newsletter keeps its look', () => {
    test('stylesheet, body colours, backgrounds and links', async () => {
        const { html, pictures } = await sanitise(`<html><head><title>Ignored</title><style>
            body { margin: 0 } @media (max-width: 600px) { td.wide > a { width: 100% !important } }
            </style></head><body bgcolor="102030" style="color:#fff"><table cellpadding="8"><tr>
            <td background="cid:sky" style='font-family:"Old Style", serif'><a href="https://shop.example/?a=1&amp;b=2">
            <img src="${URL}" alt="Boots"><img src="${URL}"></a></td></tr></table></body></html>`);
        expect(pictures).toEqual(['cid:sky', URL]);
        expect(html).toContain(
            '[data-body] {margin:0;}@media (max-width: 600px) {td.wide > a {width:100% !important;}}',
        );
        expect(html).toContain('style="background-color:#102030;color:#fff;"');
        expect(html).toContain(`style="background-image:url('/proxy?u=0');font-family:'Old Style', serif;"`);
        expect(html).toContain('href="https://shop.example/?a=1&amp;b=2" target="_blank" rel="noopener noreferrer"');
        expect(html).toContain('<img src="/proxy?u=1" alt="Boots"><img src="/proxy?u=1">');
        expect(html).not.toContain('Ignored');
    });

    test('its text is what a reader sees', async () => {
        const { text } = await sanitise(`<style>p{color:red}</style><div style="display:none">Preview</div>
            <h1>Winter  sale</h1><p>Boots<br>and <b>coats</b>.</p><table><tr><td>Hat</td><td>£5</td></tr></table>`);
        expect(text).toBe('Winter sale\n\nBoots\nand coats.\n\nHat £5');
    });
});

test('plain text gets links and quotes, and stays text', async () => {
    const { html } = await sanitise('See <b> (https://a.example/x?y=1&z=2).\n> Asked\n> > Before\nEnd', 'text/plain');
    expect(html).toContain('See &lt;b&gt; (<a href="https://a.example/x?y=1&amp;z=2"');
    expect(html).toMatch(/<\/a>\)\.\n<blockquote[^>]*>Asked\n<blockquote[^>]*>Before\n(<\/blockquote>){2}End/);
});

test('deep nesting is flattened and loses no text', async () => {
    const { html, text } = await sanitise(`<style>${'@media all{'.repeat(9000)}</style>${'<div>'.repeat(9000)}Deep`);
    expect(text).toBe('Deep');
    expect(html).toContain('Deep');
    expect(html.split('<div').length).toBeLessThan(300);
});

test('pictures past the limit are left out', async () => {
    const markup = Array.from({ length: MAX_PICTURES + 5 }, (_, index) => `<img src="${URL}?${index}">`);
    expect((await sanitise(markup.join(''))).pictures).toHaveLength(MAX_PICTURES);
});
