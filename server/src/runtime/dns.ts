import { Resolver } from 'node:dns/promises';
import { readFileSync } from 'node:fs';
import { LRUCache } from 'lru-cache';
import type { DnsResolver } from '@/reading/authenticate';
import { MINUTE_MS } from '@pfmail/common/time';
import type { Config } from './config';
import { SetupError } from './errors';

/** As in DNS_RECORDS_FILE: `{"shop.example": {"TXT": ["v=spf1 -all"]}}`. */
export type DnsRecords = Record<string, Record<string, unknown[]>>;

type Answer = Awaited<ReturnType<DnsResolver>>;

export type DnsConfig = Pick<Config, 'mode' | 'dnsRecordsFile'>;

/** Local mode opens no connection that it was not given, so without a records file no name exists. */
export function resolverFor({ mode, dnsRecordsFile }: DnsConfig): DnsResolver {
    if (dnsRecordsFile) return recordsResolver(readRecords(dnsRecordsFile));
    return mode === 'local' ? recordsResolver({}) : systemResolver();
}

const plainName = (name: string): string => name.toLowerCase().replace(/\.$/, '');

export function recordsResolver(records: DnsRecords): DnsResolver {
    return async (name, type) => {
        const host = records[plainName(name)];
        const answers = host?.[type];
        if (!answers) throw Object.assign(new Error('No such record'), { code: host ? 'ENODATA' : 'ENOTFOUND' });
        // A TXT record is a list of strings (RFC 1035 §3.3.14).
        return (type === 'TXT' ? answers.map((text) => [text].flat()) : answers) as Answer;
    };
}

/** As in a zone file, names and types may be in any case. One record needs no list. */
function readRecords(file: string): DnsRecords {
    try {
        const written: DnsRecords = JSON.parse(new TextDecoder().decode(readFileSync(file)));
        const hosts = Object.entries(written).map(([name, types]) => {
            const lists = Object.entries(types).map(([type, answers]) => [type.toUpperCase(), [answers].flat()]);
            return [plainName(name), Object.fromEntries(lists)];
        });
        return Object.fromEntries(hosts);
    } catch (error) {
        throw new SetupError(`DNS_RECORDS_FILE could not be read as JSON: ${(error as Error).message}`);
    }
}

function systemResolver(): DnsResolver {
    const resolver = new Resolver({ timeout: 2000, tries: 2 });
    const answers = new LRUCache<string, Promise<Answer>>({ max: 10_000, ttl: MINUTE_MS });
    return (name, type) => {
        const question = `${type} ${name}`;
        const answer = answers.get(question) ?? (resolver.resolve(name, type) as Promise<Answer>);
        answers.set(question, answer, { noUpdateTTL: true });
        return answer;
    };
}
