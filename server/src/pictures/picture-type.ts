import { disableTypes, imageSize, types } from 'image-size';
import { PIXEL_SIDE } from '@/reading/sanitising/picture-list';

export interface Picture {
    mime: string;
    bytes: Buffer;
}

/** Formats that hold only pixels. SVG is not one: it can hold scripts and links. */
const MIME_TYPES: Record<string, string> = {
    avif: 'image/avif',
    bmp: 'image/bmp',
    gif: 'image/gif',
    heic: 'image/heic',
    heif: 'image/heif',
    jpg: 'image/jpeg',
    png: 'image/png',
    webp: 'image/webp',
};

disableTypes(types.filter((type) => !(type in MIME_TYPES)));

/** What the bytes are, whatever their sender called them. Undefined if they are no picture that we show. */
export function identify(bytes: Buffer): (Picture & { isPixel: boolean }) | undefined {
    try {
        const { type = '', width, height } = imageSize(bytes);
        const mime = MIME_TYPES[type];
        return mime ? { mime, bytes, isPixel: Math.max(width, height) <= PIXEL_SIDE } : undefined;
    } catch {
        return undefined;
    }
}
