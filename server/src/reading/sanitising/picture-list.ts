import { pictureReference } from './picture-references';
import { isKnownTracker } from './tracker-hosts';

export const MAX_PICTURES = 200;
const MAX_URL_LENGTH = 4096;
/** A picture of this many pixels a side, or fewer, is there to be fetched and not to be seen. */
export const PIXEL_SIDE = 2;

const EMBEDDED_PICTURE = /^data:image\/(?:png|gif|jpe?g|webp);base64,[a-z0-9+/=]+$/i;

/** The pictures of one message, gathered while its body is written. */
export interface PictureList {
    indexOfSource: Map<string, number>;
    trackers: Set<string>;
}

/** Gives what the body may hold in place of a sender's picture address, or nothing if the picture must go. */
export function admitPicture(list: PictureList, address: string, isUnseen: boolean): string | undefined {
    const trimmed = address.trim();
    if (/^data:/i.test(trimmed)) {
        const compact = trimmed.replace(/\s+/g, '');
        return EMBEDDED_PICTURE.test(compact) ? compact : undefined;
    }
    if (trimmed.length > MAX_URL_LENGTH) return undefined;
    if (/^cid:/i.test(trimmed)) return referTo(list, `cid:${trimmed.slice('cid:'.length)}`);

    const url = URL.parse(trimmed.startsWith('//') ? `https:${trimmed}` : trimmed);
    if (url?.protocol !== 'http:' && url?.protocol !== 'https:') return undefined;
    if (!isUnseen && !isKnownTracker(url)) return referTo(list, url.href);
    list.trackers.add(url.href);
    return undefined;
}

function referTo({ indexOfSource }: PictureList, source: string): string | undefined {
    const index = indexOfSource.get(source) ?? indexOfSource.size;
    if (index >= MAX_PICTURES) return undefined;
    indexOfSource.set(source, index);
    return pictureReference(index);
}
