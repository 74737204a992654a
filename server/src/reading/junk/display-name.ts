import type { Brand, BrandSort } from '@pfmail/common/brands';
import { isOpenDomain } from './brand-domains';
import { hasOfficialWord, mentionsIn, type Mention } from './mentions';
import { PERSONAL_NAMES } from './words';

interface Sender {
    name: string;
    address: string;
    /** Nothing vouches for the message, so a name that starts with a brand's is suspect. */
    isUnvouched: boolean;
}

const MAX_NAME_LENGTH = 1000;
/** Shops and online services have fan clubs and user groups that bear their names. These have none. */
const WITHOUT_FANS = new Set<BrandSort>(['bank', 'payment-service', 'carrier', 'tax-office']);

/** The brands that a sender's display name presents them as. */
export function brandsClaimedBy(sender: Sender): Brand[] {
    // "ann@gmail.com" as a name is Ann's address, and no claim to be Gmail.
    const name = sender.name
        .slice(0, MAX_NAME_LENGTH)
        .replace(/@([\w.-]+)/g, (whole, host: string) => (isOpenDomain(host.toLowerCase()) ? '' : whole));
    const mentions = mentionsIn(name);
    // In "Apple iCloud Storage", the second name comes as early as the first.
    const leading = mentions.filter(({ isFirst }) => isFirst).map((mention) => mention.name.brand);
    return mentions
        .filter((mention) => isClaim({ ...mention, isFirst: leading.includes(mention.name.brand) }, sender))
        .map((mention) => mention.name.brand);
}

function isClaim({ name, spelling, isFirst, soundsOfficial, standsAlone }: Mention, sender: Sender): boolean {
    if (spelling === 'near') return standsAlone && soundsOfficial;
    if (spelling === 'disguised') return standsAlone || soundsOfficial || (!name.isOrdinary && sender.isUnvouched);
    if (PERSONAL_NAMES.has(name.shape)) return standsAlone && (soundsOfficial || hasOfficialAddress(sender));
    if (name.isOrdinary) return standsAlone;
    if (name.isShort) return standsAlone || (isFirst && soundsOfficial);
    return standsAlone || soundsOfficial || (isFirst && (sender.isUnvouched || WITHOUT_FANS.has(name.brand.sort)));
}

function hasOfficialAddress({ address }: Sender): boolean {
    return address.split('@').some(hasOfficialWord);
}
