/** The kinds of field that several forms and calls share. */
import { string } from 'yup';
import { isCalendarDay } from './time';

const INSTANT = /^((?:19|2\d)\d\d-\d\d-\d\d)T\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:?\d\d)$/;

/** Yup's own `datetime()` takes the 30th of February, and 25 o'clock. */
export const instantSchema = string().test(
    'instant',
    '${path} must be a time with its zone, such as 2027-03-01T09:00:00Z',
    (text) => !text || (isCalendarDay(INSTANT.exec(text)?.[1] ?? '') && !Number.isNaN(Date.parse(text))),
);

export const oneLineSchema = string().matches(/^\P{Cc}*$/u, '${path} must be one line of text');

const NAMED_ADDRESS = /^(?:"[^"\p{Cc}]*"|[^"@<>\p{Cc}])*<([^<>\s]+@[^<>\s]+)>$/u;

/** Mail programs copy an address with its name, as in `Ann Lee <ann@mail.test>`. Only the address is kept. */
export const pastedAddressSchema = string()
    .trim()
    .transform((text: string | null) => text && text.replace(NAMED_ADDRESS, '$1').replace(/^mailto:/i, ''));
