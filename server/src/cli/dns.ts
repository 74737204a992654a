import { DKIM_SELECTOR, dkimKey } from '@/outbound/dkim';
import { print } from './output';
import { withAnyServices } from './with-services';

/** A TXT record's strings hold at most 255 bytes each (RFC 1035 §3.3). */
const quoted = (text: string): string => text.replace(/.{1,255}/g, '"$&" ').trim();

export function dnsRecords(): Promise<void> {
    return withAnyServices(async (services) => {
        const { mailDomain, publicUrl } = services.config;
        const { publicKey } = await dkimKey(services);
        print(`${mailDomain}. IN MX 10 ${publicUrl?.hostname ?? mailDomain}.`);
        print(`${mailDomain}. IN TXT ${quoted('v=spf1 mx ~all')}`);
        print(`${DKIM_SELECTOR}._domainkey.${mailDomain}. IN TXT ${quoted(`v=DKIM1; k=rsa; p=${publicKey}`)}`);
        print(`_dmarc.${mailDomain}. IN TXT ${quoted('v=DMARC1; p=quarantine')}`);
    });
}
