import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readInvitations } from '@/reading/extraction/calendar/invitations';
import type { Findings } from '@/reading/extraction/findings';

const PEOPLE =
    'UID:u1\nSUMMARY:Seed swap\nORGANIZER;CN=Priya Nair:mailto:priya@plots.example\nATTENDEE;RSVP=TRUE:mailto:Ann@mail.test';

const event = (lines: string, people = PEOPLE): string => `BEGIN:VEVENT\n${people}\n${lines}\nEND:VEVENT`;
const calendar = (body: string, method = 'METHOD:REQUEST'): string =>
    `BEGIN:VCALENDAR\nVERSION:2.0\n${method}\n${body}\nEND:VCALENDAR\n`.replaceAll('\n', '\r\n');

function zone(id: string, standard: [string, string], daylight: [string, string]): string {
    const part = (name: string, [offset, rule]: [string, string]): string =>
        `BEGIN:${name}\nDTSTART:16010101T020000\nTZOFFSETTO:${offset}\nRRULE:FREQ=YEARLY;${rule}\nEND:${name}`;
    return `BEGIN:VTIMEZONE\nTZID:${id}\n${part('STANDARD', standard)}\n${part('DAYLIGHT', daylight)}\nEND:VTIMEZONE`;
}
const europe = (id: string): string => zone(id, ['+0100', 'BYDAY=-1SU;BYMONTH=10'], ['+0200', 'BYDAY=-1SU;BYMONTH=3']);

function read(...calendars: string[]): Partial<Findings> {
    return readInvitations({
        from: { address: 'office@plots.example', name: 'Plot office' },
        subject: 'Invitation',
        writtenAt: new Date('2027-03-01T09:00:00Z'),
        writtenOn: '2027-03-01',
        isForwarded: false,
        isBulk: false,
        sheets: [],
        markup: [],
        xmlFiles: [],
        calendars,
    });
}

const first = (body: string): unknown => read(calendar(body)).actionItems?.[0];

function starts(body: string): string[] {
    const [found] = read(calendar(body)).actionItems ?? [];
    return found?.kind === 'invitation'
        ? [found, ...(found.laterOccurrences ?? [])].map((each) => each.eventStart)
        : [];
}

it('reads every field of a request, once however often it is attached', () => {
    const text = calendar(
        event(
            'SEQUENCE:2\nDTSTART;TZID=Europe/Lisbon:20270705T183000\nDURATION:PT1H30M\nLOCATION:Village hall\\, Mill\n  Lane\\nOakby\nBEGIN:VALARM\nDURATION:PT5M\nSUMMARY:Alarm\nEND:VALARM',
        ),
    );
    expect(read(text, text).actionItems).toEqual([
        {
            kind: 'invitation',
            title: 'Seed swap',
            eventStart: '2027-07-05T17:30:00Z',
            eventEnd: '2027-07-05T19:00:00Z',
            location: 'Village hall, Mill Lane, Oakby',
            uid: 'u1',
            sequence: 2,
            organiser: 'priya@plots.example',
            organiserName: 'Priya Nair',
            attendees: ['Ann@mail.test'],
            timeZone: 'Europe/Lisbon',
            isAllDay: false,
        },
    ]);
});

describe('zones', () => {
    it.each([
        ['W. Europe Standard Time', '08:00', 'Europe/Berlin'],
        ['"Pacific Standard Time"', '17:00', 'America/Los_Angeles'],
        ['Eastern Daylight Time', '14:00', 'America/New_York'],
        ['"Eastern Time (US & Canada)"', '14:00', 'America/New_York'],
        ['Central', '15:00', 'America/Chicago'],
        ['GMT Standard Time', '09:00', 'Europe/London'],
        ['(UTC+01:00) Amsterdam, Berlin, Bern', '08:00', 'Europe/Berlin'],
        ['"(GMT-05:00) Eastern Time (US & Canada)"', '14:00', 'America/New_York'],
        ['/mozilla.org/20070129_1/America/Denver', '16:00', 'America/Denver'],
        ['/freeassociation.sourceforge.net/Tzfile/Asia/Tokyo', '01:00', 'Asia/Tokyo'],
        ['US/Eastern', '14:00', 'America/New_York'],
        ['EST', '14:00', 'America/New_York'],
        ['GMT+0300', '07:00', 'Etc/GMT-3'],
        ['UTC+05:30', '04:30', undefined],
        ['tzone://Microsoft/Utc', '10:00', undefined],
    ])('resolves %s without a VTIMEZONE', (id, time, timeZone) => {
        expect(first(event(`DTSTART;TZID=${id}:20270705T100000`))).toMatchObject({
            eventStart: `2027-07-05T${time}:00Z`,
            timeZone,
            isFloating: undefined,
        });
    });

    it.each([
        ['20270327T100000', '2027-03-27T09:00:00Z', 'Etc/GMT-1'],
        ['20270328T100000', '2027-03-28T08:00:00Z', 'Etc/GMT-2'],
        ['20271031T100000', '2027-10-31T09:00:00Z', 'Etc/GMT-1'],
    ])('follows a custom VTIMEZONE on %s, even one that comes after the event', (start, eventStart, timeZone) => {
        const body = `${event(`DTSTART;TZID=Customized Time Zone:${start}`)}\n${europe('Customized Time Zone')}`;
        expect(first(body)).toMatchObject({ eventStart, timeZone });
    });

    it('follows summer time south of the equator', () => {
        const south = zone(
            'Down here',
            ['+1000', 'BYDAY=1SU;BYMONTH=4'],
            ['+1100', 'BYMONTHDAY=1,2,3,4,5,6,7;BYDAY=SU;BYMONTH=10'],
        );
        expect(starts(`${south}\n${event('DTSTART;TZID=Down here:20280110T120000')}`)).toEqual([
            '2028-01-10T01:00:00Z',
        ]);
    });

    it('takes the time and its label from the same zone when a name and its VTIMEZONE disagree', () => {
        const lines = (id: string): string => `${europe(id)}\n${event(`DTSTART;TZID=${id}:20270705T100000`)}`;
        expect(first(lines('Romance Standard Time'))).toMatchObject({
            eventStart: '2027-07-05T08:00:00Z',
            timeZone: 'Europe/Paris',
        });
        expect(first(lines('Tokyo Standard Time'))).toMatchObject({
            eventStart: '2027-07-05T08:00:00Z',
            timeZone: 'Etc/GMT-2',
        });
    });

    it('marks a time in no zone as floating, unless the calendar names one', () => {
        expect(first(event('DTSTART:20270705T100000'))).toMatchObject({
            eventStart: '2027-07-05T10:00:00Z',
            isFloating: true,
        });
        expect(starts(`X-WR-TIMEZONE:Asia/Tokyo\n${event('DTSTART:20270705T100000')}`)).toEqual([
            '2027-07-05T01:00:00Z',
        ]);
    });

    it('counts hours of a duration as elapsed time across a clock change', () => {
        expect(first(event('DTSTART;TZID=Europe/London:20270327T230000\nDURATION:PT4H'))).toMatchObject({
            eventEnd: '2027-03-28T03:00:00Z',
        });
    });
});

it.each([
    'DTSTART;VALUE=DATE:20270705\nDTEND;VALUE=DATE:20270707',
    'DTSTART:20270705\nDURATION:P2D',
    'DTSTART;TZID=Tokyo Standard Time:20270705T000000\nDTEND;TZID=Tokyo Standard Time:20270707T000000\nX-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
])('keeps whole days as days: %s', (lines) => {
    expect(first(event(lines))).toMatchObject({ eventStart: '2027-07-05', eventEnd: '2027-07-07', isAllDay: true });
});

it.each(['', 'DTEND;VALUE=DATE:20270705'])('gives a whole day its length when the end is "%s"', (end) => {
    expect(first(event(`DTSTART;VALUE=DATE:20270705\n${end}`))).toMatchObject({ eventEnd: '2027-07-06' });
});

describe('a series', () => {
    it.each([
        ['20270104', 'FREQ=WEEKLY;BYDAY=TU, TH', ['03-02', '03-04', '03-09']],
        ['20270104', 'FREQ=WEEKLY;INTERVAL=3', ['03-08', '03-29', '04-19']],
        ['19990129', 'FREQ=MONTHLY;BYDAY=-1FR', ['03-26', '04-30', '05-28']],
        ['20270131', 'FREQ=MONTHLY', ['03-31', '05-31', '07-31']],
        ['20270129', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', ['03-31', '04-30', '05-31']],
        ['20270228', 'FREQ=DAILY;COUNT=3', ['03-01', '03-02']],
        ['20270301', 'FREQ=DAILY;UNTIL=20270302', ['03-01', '03-02']],
        ['20270301', 'FREQ=DAILY;UNTIL=20270303T095959Z;', ['03-01', '03-02']],
        ['20200609', 'FREQ=YEARLY;COUNT=8', ['06-09']],
        ['20270401', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', ['04-01']],
        ['20260101', 'FREQ=YEARLY;BYYEARDAY=100,200,-1', ['04-10', '07-19', '12-31']],
        ['20260511', 'FREQ=YEARLY;BYWEEKNO=20,21,-1', ['05-17', '05-24', '12-27']],
        ['20260511', 'FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO,WE,SU', ['05-17', '05-19', '05-23']],
        ['20270401', 'FREQ=SECONDLY', ['04-01']],
    ])('from %s by %s starts at its next occurrence', (day, rule, expected) => {
        const found = starts(event(`DTSTART:${day}T100000Z\nRRULE:${rule}`));
        expect(found.slice(0, 3)).toEqual(expected.map((date) => `2027-${date}T10:00:00Z`));
    });

    it('keeps its wall clock across a clock change, and is one invitation with its exceptions', () => {
        const at = (day: string, time = '10'): string => `;TZID=Europe/Berlin:2027${day}T${time}0000`;
        const series = event(`DTSTART${at('0308')}\nRRULE:FREQ=WEEKLY;COUNT=4\nEXDATE${at('0308')}`);
        const body = `${event(`RECURRENCE-ID${at('0315')}\nDTSTART${at('0316', '15')}`)}\n${series}`;
        expect(read(calendar(body)).actionItems).toHaveLength(1);
        expect(starts(body)).toEqual(['2027-03-16T14:00:00Z', '2027-03-22T09:00:00Z', '2027-03-29T08:00:00Z']);
    });

    it.each([
        ['DTSTART:20270316T150000Z', ['03-08T10', '03-16T15', '03-23T15']],
        ['DTSTART:20270315T100000Z\nSTATUS:CANCELLED', ['03-08T10']],
    ])('follows a change to this and all later occurrences: %s', (change, expected) => {
        const series = event('DTSTART:20270308T100000Z\nRRULE:FREQ=WEEKLY;COUNT=3');
        const body = `${series}\n${event(`RECURRENCE-ID;RANGE=THISANDFUTURE:20270315T100000Z\n${change}`)}`;
        expect(starts(body)).toEqual(expected.map((time) => `2027-${time}:00:00Z`));
    });

    it('may be a list of periods', () => {
        const lines =
            'DTSTART:20270201T100000Z\nRDATE;VALUE=PERIOD:20270201T100000Z/20270201T110000Z,20270405T100000Z/20270405T110000Z';
        expect(starts(event(lines))).toEqual(['2027-04-05T10:00:00Z']);
    });
});

describe('what is not an invitation', () => {
    const START = 'DTSTART:20270705T100000Z';

    it.each(['METHOD:PUBLISH', 'METHOD:REPLY', 'METHOD:COUNTER', 'PRODID:no method'])('%s', (method) => {
        expect(read(calendar(event(START), method))).toEqual({ actionItems: [], updates: [] });
    });

    it('a ticket, though a meeting about travel is one', () => {
        const ticket = `${START}\nSUMMARY:Oakby to Elmstead, seat 41\nDESCRIPTION:Departure 10:00, platform 2`;
        expect(first(event(ticket, 'UID:t1\nATTENDEE:mailto:ann@mail.test'))).toBeUndefined();
        expect(
            first(event(`${START}\nDESCRIPTION:Let us book the flight and agree on arrival and departure`)),
        ).toBeDefined();
        expect(first(event(`${START}\nSUMMARY:Review of departure and arrival boards`, 'UID:t2'))).toBeDefined();
    });

    const asking = (summary: string, end: string, lines: string): unknown =>
        first(
            event(`DTSTART:20270308T081500Z\nDTEND:20270308T${end}00Z\n${lines}`, PEOPLE.replace('Seed swap', summary)),
        );

    it.each([
        ['Jízdenka: Lipová hl.n. → Dubnice', '1047', 'DESCRIPTION:Vlak R 1240, vůz 3, místo 41'],
        ['Resa Ekby C - Almstad C', '1047', 'LOCATION:Ekby C'],
        ['IC 560 Hársfa -> Tölgyes', '1045', 'LOCATION:Hársfa\nDESCRIPTION:09:15 Hársfa\\n11:45 Tölgyes'],
    ])('"%s", which has the shape of a ticket', (summary, end, lines) => {
        expect(asking(summary, end, lines)).toBeUndefined();
    });

    it.each([
        ['Priya - Ann', '0844', "LOCATION:Priya's shed"],
        ['Priya - Ann', '0837', 'LOCATION:Village hall'],
        ['Oakby → Elmstead walk', '1045', 'LOCATION:Oakby\nDESCRIPTION:Bring map OS 164'],
        ['Handover Priya → Ann', '0915', 'DESCRIPTION:Room B 12\\n08:15 Priya\\n08:45 Ann'],
    ])('but "%s", until %s, only looks like one', (summary, end, lines) => {
        expect(asking(summary, end, lines)).toMatchObject({ title: summary });
    });

    it('a cancellation, which is an update', () => {
        expect(
            read(calendar(event('SEQUENCE:3\nRECURRENCE-ID;TZID=Europe/Berlin:20270705T100000'), 'METHOD:CANCEL')),
        ).toEqual({
            actionItems: [],
            updates: [
                {
                    kind: 'invitation',
                    status: 'cancelled',
                    uid: 'u1',
                    sequence: 3,
                    recurrenceId: '2027-07-05T08:00:00Z',
                    organiser: 'priya@plots.example',
                },
            ],
        });
    });
});

describe('sloppy files', () => {
    const GOOD = calendar(
        `${europe('Here')}\n${event('DTSTART;TZID=Here:20270705T120000\nRRULE:FREQ=WEEKLY\nDURATION:PT1H')}`,
    );

    it.each<[string, string]>([
        ['bare line feeds', GOOD.replaceAll('\r', '')],
        ['a byte order mark and blank lines', `\uFEFF${GOOD.replaceAll('\r\n', '\r\n\r\n')}`],
        ['lower case', GOOD.toLowerCase()],
        ['indentation', GOOD.replaceAll('\n', '\n    ')],
        ['no END lines', GOOD.replace(/^END:.*\r\n/gm, '')],
        ['unescaped prose', GOOD.replace('UID', 'DESCRIPTION:Bring\r\nyour own; "seeds\r\nUID')],
        ['prose that looks like a property', GOOD.replace('UID', 'Organizer: see tom@plots.example\r\nUID')],
        ['a name in the address', GOOD.replace('mailto:priya@plots.example', 'MAILTO:Priya <priya@plots.example>')],
        ['the zone on a line of its own', GOOD.replace('DTSTART;TZID=Here:', 'TZID:Europe/Rome\r\nDTSTART:')],
        ['offsets without a sign', GOOD.replaceAll(':+0', ':0')],
        ['an unclosed quote', GOOD.replace('CN=', 'CN="')],
        ['ISO punctuation', GOOD.replace('20270705T120000', '2027-07-05T12:00')],
    ])('%s', (_, text) => {
        expect(read(text).actionItems).toMatchObject([
            { eventStart: '2027-07-05T10:00:00Z', organiser: 'priya@plots.example' },
        ]);
    });

    it('answers to From when there is no organiser, and finds one in EMAIL', () => {
        const organised = (people: string): unknown => first(event('DTSTART:20270705T100000Z', people));
        expect(organised('UID:u1')).toMatchObject({
            organiser: 'office@plots.example',
            organiserName: 'Plot office',
            title: 'Invitation',
        });
        expect(organised('ORGANIZER;EMAIL=tom@plots.example:/a1/principal/')).toMatchObject({
            organiser: 'tom@plots.example',
        });
    });

    it('gives a valid time or nothing, wherever a file is damaged', () => {
        const damage = fc.array(
            fc.tuple(fc.nat(GOOD.length), fc.nat(8), fc.string({ unit: fc.constantFrom(...'09;:"=,-TZ\n ') })),
        );
        const property = fc.property(damage, (edits) => {
            const text = edits.reduce((all, [at, cut, put]) => all.slice(0, at) + put + all.slice(at + cut), GOOD);
            for (const found of read(text).actionItems ?? [])
                expect(found).toMatchObject({ eventStart: expect.stringMatching(/^\d{4}-\d\d-\d\d/) });
        });
        fc.assert(property, { seed: 4, numRuns: 300 });
    });
});
