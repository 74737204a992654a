import type { Mail } from './smtp';

/** A report (RFC 3464) on a sent message, with these lines about its recipients. */
export function bounceMail(sent: { from: string; messageIdHeader: string }, recipientLines: string[]): Mail {
    const lines = [
        'From: Mail Delivery System <mailer-daemon@relay.example>',
        `To: ${sent.from}`,
        'Subject: Undelivered mail',
        'Content-Type: multipart/report; report-type=delivery-status; boundary=part',
        '',
        '--part',
        '',
        'Your message could not be delivered.',
        '--part',
        'Content-Type: message/delivery-status',
        '',
        'Reporting-MTA: dns; relay.example',
        '',
        ...recipientLines,
        '--part',
        'Content-Type: text/rfc822-headers',
        '',
        `From: ${sent.from}`,
        `Message-ID: ${sent.messageIdHeader}`,
        '--part--',
    ];
    return { raw: lines.join('\r\n'), envelope: { from: '', to: sent.from } };
}
