import { expect, test } from 'vitest';
import { readOwnMessage } from '@/reading/read-message';

const TOM = 'tom@okafor.example';
const LIST = 'List-Unsubscribe: <https://shop.example/leave>';
const POSTS = 'List-Id: <plots.example>\r\nList-Post: <mailto:all@plots.example>';

test.each([
    ['newsletter', 'letter@fellside.example', 'Three short walks', LIST],
    ['newsletter', 'no-reply@shop.example', 'Order now, pay later', 'List-Id: <offers.shop.example>\r\nList-Post: NO'],
    ['newsletter', 'club@plots.example', 'Spring news', 'Precedence: bulk'],
    ['notification', 'builds@forge.example', 'Build 12 passed', 'Auto-Submitted: auto-generated'],
    ['notification', 'Do_Not_Reply@bank.example', 'New sign-in', ''],
    ['notification', 'ne-pas-repondre@banque.example', 'Nouvelle connexion', ''],
    ['notification', 'notifications@forge.example', 'Re: A fault in the parser', POSTS],
    ['notification', 'alerts@weather.example', 'Frost tonight', LIST],
    ['receipt', 'orders@loaf.example', 'Your receipt from Loaf', ''],
    ['receipt', 'noreply@rides.example', 'Your Friday evening receipt', ''],
    ['receipt', 'mail@shop.example', 'Thanks for your order!', LIST],
    ['receipt', 'service@laden.example', 'Bestellbestätigung 4471', ''],
    ['receipt', 'no-responder@tienda.example', 'Confirmación de tu pedido', ''],
    ['none', TOM, 'Lunch on Friday?', ''],
    ['none', TOM, 'Your receipt for the paint', ''],
    ['none', TOM, 'Minutes', 'Auto-Submitted: no\r\nX-Auto-Response-Suppress: All'],
    ['none', TOM, 'Who has the shed key?', `${POSTS}\r\n${LIST}\r\nPrecedence: list`],
    ['none', TOM, 'Away until Monday', 'Auto-Submitted: auto-replied\r\nPrecedence: bulk'],
    ['none', 'support@shop.example', 'Re: Your receipt', ''],
    ['none', 'info@plumber.example', 'Can we come on Tuesday?', ''],
    ['none', 'valerta@okafor.example', 'Hello', ''],
    ['none', 'daemon@relay.example', 'Undelivered', 'Auto-Submitted: auto-generated\r\nContent-Type: multipart/report'],
])('%s: from %s, "%s"', async (category, from, subject, headers) => {
    const head = [`From: ${from}`, `Subject: ${subject}`, headers].filter(Boolean).join('\r\n');
    expect((await readOwnMessage(Buffer.from(`${head}\r\n\r\nHello\r\n`))).category).toBe(category);
});
