/** The settings, read once from the environment. docs/settings.md describes each. */
import { resolve, sep } from 'node:path';
import type { Bucket } from '@/storage/s3-store';
import { SetupError } from './errors';
import { checkForms, listOf, webAddress, wholeNumber, type Environment } from './setting-forms';

export interface AccountServiceConfig {
    issuer: URL;
    clientId: string;
    clientSecret?: string;
}

export interface Config {
    mode: 'local' | 'real';
    /** The demo keeps everything in memory. On the local network, it answers to any Host. */
    demo?: 'loopback' | 'lan';
    host: string;
    port: number;
    smtpPort: number;
    dataDir: string;
    databaseUrl?: string;
    bucket?: Bucket;
    masterKeyFile?: string;
    mailDomain: string;
    publicUrl?: URL;
    trustProxy?: string;
    accountService?: AccountServiceConfig;
    relayUrl?: string;
    postmasterAddress?: string;
    smtpTls?: { keyFile: string; certFile: string };
    dnsRecordsFile?: string;
    fetchAllowedHosts: string[];
    quotaBytes: number;
    logLevel: string;
}

const NEEDED_IN_REAL_MODE = [
    'MAIL_DOMAIN',
    'PUBLIC_URL',
    'SMTP_RELAY_URL',
    'MASTER_KEY_FILE',
    'POSTMASTER_ADDRESS',
    'OIDC_CLIENT_ID',
];

const NEEDED_FOR_S3 = ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

export const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

export function readConfig(environment: Environment): Config {
    const env: Environment = Object.fromEntries(
        Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    );
    checkForms(env);
    const config: Config = {
        mode: env.OIDC_ISSUER ? 'real' : 'local',
        host: env.OIDC_ISSUER ? (env.LISTEN_HOST ?? '0.0.0.0') : '127.0.0.1',
        port: wholeNumber(env, 'PORT', 8080, 65535),
        smtpPort: wholeNumber(env, 'SMTP_PORT', 2525, 65535),
        dataDir: resolve(env.DATA_DIR ?? 'data'),
        databaseUrl: env.DATABASE_URL,
        bucket: bucket(env),
        masterKeyFile: env.MASTER_KEY_FILE && resolve(env.MASTER_KEY_FILE),
        mailDomain: (env.MAIL_DOMAIN ?? 'mail.test').toLowerCase(),
        trustProxy: listOf(env.TRUSTED_PROXIES).join() || undefined,
        relayUrl: env.SMTP_RELAY_URL,
        postmasterAddress: env.POSTMASTER_ADDRESS,
        smtpTls: smtpTls(env),
        dnsRecordsFile: env.DNS_RECORDS_FILE,
        fetchAllowedHosts: listOf(env.FETCH_ALLOWED_HOSTS),
        quotaBytes: wholeNumber(env, 'QUOTA_MB', 15_360, 2 ** 30) * 1024 * 1024,
        logLevel: env.LOG_LEVEL?.toLowerCase() ?? 'info',
    };
    return config.mode === 'real' ? withRealMode(config, env) : config;
}

function withRealMode(config: Config, env: Environment): Config {
    const missing = NEEDED_IN_REAL_MODE.filter((name) => !env[name]);
    if (missing.length > 0) {
        throw new SetupError(`OIDC_ISSUER selects real mode, which also needs: ${missing.join(', ')}.`);
    }
    if (config.masterKeyFile?.startsWith(config.dataDir + sep)) {
        throw new SetupError('MASTER_KEY_FILE must be outside DATA_DIR, or a copy of the data would hold its key.');
    }
    const publicUrl = webAddress(env, 'PUBLIC_URL');
    if (publicUrl.protocol !== 'https:') throw new SetupError('PUBLIC_URL must start with https://.');
    const issuer = webAddress(env, 'OIDC_ISSUER');
    if (issuer.protocol !== 'https:' && !LOOPBACK_NAMES.includes(issuer.hostname)) {
        throw new SetupError('OIDC_ISSUER must start with https://, unless it is on this machine.');
    }
    const accountService = { issuer, clientId: env.OIDC_CLIENT_ID ?? '', clientSecret: env.OIDC_CLIENT_SECRET };
    return { ...config, publicUrl, accountService };
}

function smtpTls({ SMTP_TLS_KEY_FILE: keyFile, SMTP_TLS_CERT_FILE: certFile }: Environment): Config['smtpTls'] {
    if (keyFile && certFile) return { keyFile, certFile };
    if (keyFile || certFile) throw new SetupError('Set both SMTP_TLS_KEY_FILE and SMTP_TLS_CERT_FILE, or neither.');
}

function bucket(env: Environment): Config['bucket'] {
    const missing = NEEDED_FOR_S3.filter((name) => !env[name]);
    if (missing.length === NEEDED_FOR_S3.length) return undefined;
    if (missing.length > 0) throw new SetupError(`An S3 store also needs: ${missing.join(', ')}.`);
    return {
        url: webAddress(env, 'S3_URL').href.replace(/\/$/, ''),
        region: env.S3_REGION ?? 'us-east-1',
        accessKeyId: env.S3_ACCESS_KEY_ID ?? '',
        secretAccessKey: env.S3_SECRET_ACCESS_KEY ?? '',
    };
}
