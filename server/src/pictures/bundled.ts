/** The two pictures that the server draws itself. */
import { crc32, deflateSync } from 'node:zlib';
import type { Picture } from './picture-type';

type Colour = [red: number, green: number, blue: number];
type Palette = Record<'sky' | 'sun' | 'farHill' | 'nearHill', Colour>;

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_RGB = [8, 2, 0, 0, 0];

function uint32(value: number): Buffer {
    const bytes = Buffer.alloc(4);
    bytes.writeUInt32BE(value);
    return bytes;
}

/** RFC 2083 §3.2. */
function chunk(type: string, ...data: Buffer[]): Buffer {
    const content = Buffer.concat([Buffer.from(type), ...data]);
    return Buffer.concat([uint32(content.length - type.length), content, uint32(crc32(content))]);
}

/** `depth` is how far inside a shape a point is, in pixels, which smooths the shape's edge. */
function paint(under: Colour, over: Colour, depth: number): Colour {
    const cover = Math.min(1, Math.max(0, depth));
    return under.map((value, channel) => value + (over[channel]! - value) * cover) as Colour;
}

function landscape(height: number, { sky, sun, farHill, nearHill }: Palette): Picture {
    const width = 2 * height;
    const rowBytes = 1 + 3 * width;
    const rows = Buffer.alloc(rowBytes * height);
    for (let x = 0; x < width; x++) {
        const farTop = height * (0.62 - 0.14 * Math.sin((3.2 * x) / height));
        const nearTop = height * (0.78 + 0.1 * Math.sin((2.2 * x) / height + 0.6));
        for (let y = 0; y < height; y++) {
            const withSun = paint(sky, sun, 0.13 * height - Math.hypot(x - 1.45 * height, y - 0.32 * height));
            rows.set(paint(paint(withSun, farHill, y - farTop), nearHill, y - nearTop), y * rowBytes + 1 + 3 * x);
        }
    }
    const header = chunk('IHDR', uint32(width), uint32(height), Buffer.from(EIGHT_BIT_RGB));
    const bytes = Buffer.concat([PNG_SIGNATURE, header, chunk('IDAT', deflateSync(rows)), chunk('IEND')]);
    return { mime: 'image/png', bytes };
}

function drawnWhenNeeded(height: number, palette: Palette): () => Picture {
    let picture: Picture | undefined;
    return () => (picture ??= landscape(height, palette));
}

/** What local mode shows for a remote picture. */
export const testPicture = drawnWhenNeeded(300, {
    sky: [214, 230, 250],
    sun: [234, 180, 100],
    farHill: [139, 190, 150],
    nearHill: [72, 140, 100],
});

export const placeholder = drawnWhenNeeded(120, {
    sky: [238, 240, 244],
    sun: [220, 224, 232],
    farHill: [226, 229, 236],
    nearHill: [214, 219, 228],
});
