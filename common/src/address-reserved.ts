/** Names that nobody may claim, because mail from them would seem to come from this service or from a company. */
import { foldLocalPart } from './addresses';
import { BRANDS } from './brands';
import { skeleton } from './look-alike';

const words = (list: string): string[] => list.trim().split(/\s+/);

const PRODUCT_NAMES = ['pfmail', 'Privacy Focused Email', 'Privacy Focused Mail', 'Privacy Focused'];

/** RFC 2142 §3 to §5. */
const STANDARD_ROLES = words(`
    info marketing sales support abuse noc security postmaster hostmaster usenet news webmaster www uucp ftp`);

/** Certificate authorities take an answer from these as proof of owning the domain. */
const DOMAIN_OWNERS = words('admin administrator ssladmin ssladministrator sslwebmaster sysadmin root');

/** What this server, or any other, sends automatic mail from. */
const ROBOTS = words(`
    mailer-daemon mailer daemon bounce bounces no-reply do-not-reply nobody notification notifications alert alerts
    newsletter unsubscribe listserv majordomo dmarc dkim smtp imap autoconfig autodiscover system`);

const STAFF = words(`
    account accounts billing compliance contact customer-care customer-service email feedback fraud hello help
    helpdesk invoice invoices legal login mail moderator office official operator password payment payments payroll
    phishing press privacy recovery refund refunds service services spam staff team verification verify webmail`);

/** Harmless alone, but they make a reserved name look more official, not less: paypal.online, the.admin. */
const TRIMMINGS = words(`
    app bank card care center centre customer customers delivery department dept desk express group id inc ltd my
    notice online order orders parcel pay reset secure shop store tax tech the tracking uk update updates us usa`);

/** Real names and words that are only an i or an l away from a reserved name. */
const INNOCENT = new Set(['mali', 'mall', 'lidi']);

/** How many roles and trimmings may surround a name before it reads as something else. */
const MAX_ADDED_WORDS = 3;

const ROLES = [...STANDARD_ROLES, ...DOMAIN_OWNERS, ...ROBOTS, ...STAFF];
const ADDED_WORDS = [...ROLES, ...TRIMMINGS].map(skeleton);
const ORDINARY_NAMES = new Set(BRANDS.filter((brand) => brand.ordinary).map((brand) => skeleton(brand.name)));
const RESERVED_NAMES = new Set(
    [...PRODUCT_NAMES, ...ROLES, ...BRANDS.flatMap((brand) => [brand.name, ...brand.aliases])].map(skeleton),
);

/** For post.example.org: "post", "example" and the whole of it. */
function namesOfDomain(mailDomain: string): string[] {
    return [mailDomain, ...mailDomain.split('.').slice(0, -1)].map(skeleton);
}

function isNameWithAdditions(shape: string, ownNames: string[], additionsLeft: number): boolean {
    if (RESERVED_NAMES.has(shape) || ownNames.includes(shape)) return true;
    if (additionsLeft === 0) return false;
    const restIsName = (rest: string) => isNameWithAdditions(rest, ownNames, additionsLeft - 1);
    return ADDED_WORDS.some(
        (word) =>
            (shape.startsWith(word) && restIsName(shape.slice(word.length))) ||
            (shape.endsWith(word) && restIsName(shape.slice(0, -word.length))),
    );
}

/**
 * True for a reserved name, its look-alikes, and the same with official-sounding words or a number added:
 * supp0rt, paypal.security, admin2. Anything else beside the name makes it a person's: chase.miller, badminton.
 */
export function isReserved(local: string, mailDomain: string): boolean {
    const key = foldLocalPart(local);
    if (INNOCENT.has(key)) return false;

    const ownNames = namesOfDomain(mailDomain);
    const shapes = [skeleton(key)];
    // The first digit of a closing number may stand for a letter (paypa124), so try each place where it could start.
    for (let end = key.length - 1; /\d/.test(key.charAt(end)); end--) {
        const shape = skeleton(key.slice(0, end));
        // Someone called Chase may add the year of their birth.
        if (!ORDINARY_NAMES.has(shape) && !INNOCENT.has(key.slice(0, end))) shapes.push(shape);
    }
    return shapes.some((shape) => isNameWithAdditions(shape, ownNames, MAX_ADDED_WORDS));
}
