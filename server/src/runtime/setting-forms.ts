/** How each setting is written. A slip stops start-up by its name, since it would otherwise only show as lost mail. */
import { isIP } from 'node:net';
import { SetupError } from './errors';

export type Environment = Record<string, string | undefined>;

export const listOf = (text = ''): string[] => text.toLowerCase().match(/[^\s,]+/g) ?? [];

const FORMS: Record<string, [isRight: (text: string) => boolean, wanted: string]> = {
    DATABASE_URL: [(url) => /^postgres(ql)?:\/\//.test(url), 'start with postgres:// or postgresql://'],
    MAIL_DOMAIN: [
        (domain) => /^[a-z\d-]+(\.[a-z\d-]+)*$/i.test(domain),
        'be a domain in ASCII, such as family.example',
    ],
    POSTMASTER_ADDRESS: [(email) => /^[^\s@<>]+@[^\s@<>]+$/.test(email), 'be one address, such as you@family.example'],
    SMTP_RELAY_URL: [
        (url) => /^smtps?:\/\/[^/?#]+\/?(\?|$)/.test(url) && URL.canParse(url),
        'be smtp://HOST:PORT or smtps://USER:PASSWORD@HOST:PORT, with the password percent-encoded',
    ],
    FETCH_ALLOWED_HOSTS: [
        (list) => listOf(list).every((entry) => /^[^/]+:\d+$/.test(entry)),
        'be a list of HOST:PORT, such as 127.0.0.1:9000',
    ],
    TRUSTED_PROXIES: [
        (list) => listOf(list).every((entry) => isIP(entry.replace(/\/\d+$/, ''))),
        'be a list of IP addresses or ranges, such as 127.0.0.1, 10.0.0.0/8',
    ],
    LOG_LEVEL: [(level) => /^(debug|info|warn|error|silent)$/i.test(level), 'be debug, info, warn, error or silent'],
};

/** Some hold a password, so a refusal does not quote them. */
export function checkForms(env: Environment): void {
    for (const [name, [isRight, wanted]] of Object.entries(FORMS)) {
        if (env[name] && !isRight(env[name])) throw new SetupError(`${name} must ${wanted}.`);
    }
}

export function wholeNumber(env: Environment, name: string, fallback: number, max: number): number {
    const value = Number(env[name] ?? fallback);
    if (Number.isInteger(value) && value >= 0 && value <= max) return value;
    throw new SetupError(`${name} must be a whole number from 0 to ${max}, not "${env[name]}".`);
}

export function webAddress(env: Environment, name: string): URL {
    const text = env[name] ?? '';
    if (URL.canParse(text)) return new URL(text);
    throw new SetupError(`${name} must be a full address, such as https://mail.example, not "${text}".`);
}
