import { expect, test } from 'vitest';
import { hasAll, readQuery, withMarks, writeQuery } from '../src/search';
import { termsOf } from '../src/search-terms';

const WORK = { id: '0194a7c2-0000-7000-8000-000000000001', name: 'Büro work' };

const finds = (query: string, text: string) => hasAll(termsOf([text]), readQuery(query, []));

test.each([
    ['CAFE', 'Un café noir'],
    ['café', 'Cafe\u0301 noir'],
    ['strasse', 'Die Straße'],
    ['lodz', 'Łódź'],
    ['soren', 'SØREN'],
    ['istanbul', 'İSTANBUL'],
    ['οδος', 'ΟΔΌΣ'],
    ['ПРИВЕТ', 'привет, мир'],
    ['كتب', 'كَتَبَ'],
    ['किताब', 'मेरी किताबें'],
    ['invoice', 'Ｉｎｖｏｉｃｅ'],
    ['invoice', 'in\u00advoice'],
    ['inv', 'Your invoice'],
    ['acme', 'Acme™ tools'],
    ['noir cafe', 'café, très noir'],
    ["o'brien", 'O’Brien'],
    ['42.50', 'Pay £42.50'],
    ['tom@okafor.example', 'Write to <Tom@Okafor.example>'],
    ['report', 'q3_report-final.pdf'],
    ['shop', 'See https://shop.example/c/xk29?utm=1'],
    ['東京', '明日は東京都庁で会議です'],
    ['京都庁で会議', '明日は東京都庁で会議です'],
    ['す', '会議です'],
    ['ガイド', 'ｶﾞｲﾄﾞを読む'],
    ['iphone', '新しいiPhoneを買う'],
    ['𠮷野', '𠮷野家'],
    ['회의', '내일 정기회의는'],
    ['ประชุม', 'พรุ่งนี้มีการประชุมครับ'],
    ['x'.repeat(50), 'x'.repeat(50)],
])('%s finds %s', (query, text) => {
    expect(readQuery(query, [])).not.toEqual([]);
    expect(finds(query, text)).toBe(true);
});

test.each([
    ['voice', 'invoice'],
    ['in', 'invoice'],
    ['cafe vert', 'café noir'],
    ['京東', '東京'],
    ['東京大学', '東京の大学'],
    ['カイト', 'ガイド'],
    ['xk29', 'https://shop.example/c/xk29'],
])('%s does not find %s', (query, text) => expect(finds(query, text)).toBe(false));

test('conditions look at the sender, the attachments and the labels, and never at the text', () => {
    const terms = termsOf(['Priya has an attachment'], 'Tom Okafor tom@okafor.example');
    const marked = withMarks(terms, { hasAttachments: true, labelIds: [WORK.id] });
    const queries = ['from:oka', 'FROM: "Tom Okafor" priya', 'has:attachment', 'label:"buro WORK"', `label:${WORK.id}`];
    const found = (terms: string, query: string) => hasAll(terms, readQuery(query, [WORK]));

    expect(queries.map((query) => found(marked, query))).toEqual([true, true, true, true, true]);
    expect(queries.map((query) => found(terms, query))).toEqual([true, true, false, false, false]);
    expect(['from:priya', 'label:home', 'from', 'label'].filter((query) => found(marked, query))).toEqual([]);
});

test('chips are written as the conditions that a person could type', () => {
    const query = writeQuery({ text: 'rent ', from: 'Tom "T" Okafor', hasAttachment: true, labelId: WORK.id });
    const terms = readQuery(query, [WORK]).map(({ term }) => term);
    expect(terms).toEqual(['@tom', '@t', '@okafor', '+attachment', `#${WORK.id}`, 'rent']);
});

test('a message has at most 20,000 terms, and its subject is among them', () => {
    const body = Array.from({ length: 50_000 }, (_, number) => `w${number}`).join(' ');
    const terms = termsOf(['Subject', body]).trim().split(' ');
    expect([terms.length, terms[0]]).toEqual([20_000, 'subject']);
});
