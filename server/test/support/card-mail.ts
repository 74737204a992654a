/** Mail that gives cards, as plain data for `deliver`, so that the app's and the browser's tests can send it too. */

export const WATER = 'Riverside Water <bills@riverside.example>';

export function billMail(
    dueDate: string,
    { amount = '£42.50', from = WATER, subject = 'Your water bill', number = `RW-${dueDate.replaceAll('-', '')}` } = {},
) {
    return { from, subject, text: `Invoice number: ${number}\nAmount due: ${amount}\nDue date: ${dueDate}` };
}

export function receiptMail(from = WATER) {
    return { from, subject: 'Payment received', text: 'Thank you, we have received your payment of £42.50.' };
}

export function parcelMail(arrivalDate: string, subject = 'Your order has shipped') {
    return {
        from: 'Northwind Books <orders@northwind.example>',
        subject,
        text: `Order number: NB-88213\nTracking number: SP4471093277\nEstimated delivery: ${arrivalDate}`,
    };
}

export const ORGANISER = 'priya@plots.example';

/** `lines` are the event's own, such as DTSTART. They come first, and so override the usual ones. */
export function invitationMail(
    lines: string[],
    { method = 'REQUEST', from = `Priya Nair <${ORGANISER}>`, attendee = 'ann.lee@mail.test' } = {},
) {
    const usual = [
        'UID:committee@plots.example',
        'SUMMARY:Allotment committee',
        'LOCATION:Village hall',
        `ORGANIZER;CN=Priya Nair:mailto:${ORGANISER}`,
        `ATTENDEE;RSVP=TRUE:mailto:${attendee}`,
    ];
    const content = [
        'BEGIN:VCALENDAR',
        'VERSION:2.0',
        `METHOD:${method}`,
        'BEGIN:VEVENT',
        ...lines,
        ...usual,
        'END:VEVENT',
        'END:VCALENDAR',
    ];
    return { from, subject: 'Invitation', text: 'Please come.', icalEvent: { method, content: content.join('\r\n') } };
}
