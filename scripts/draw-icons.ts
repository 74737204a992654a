/** Draws the app's icons into app/assets: `npx tsx scripts/draw-icons.ts`. An envelope shaped as a shield. */
import { chromium } from '@playwright/test';
import colors from '../app/colors.json';
import { findChromium } from '../e2e/support/chromium';

const VIOLET = colors.light['accent-fill'];

const mark = (scale: number): string => `
    <mask id="flap">
        <rect width="1024" height="1024" fill="white"/>
        <path d="M214 318 486 536Q512 556 538 536L810 318" fill="none" stroke="black" stroke-width="44"/>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -532)">
        <path mask="url(#flap)" fill="white"
            d="M296 252H728Q792 252 792 316V520C792 672 668 774 532 828Q512 836 492 828C356 774 232 672 232 520V316Q232 252 296 252Z"/>
    </g>`;
const ground = (radius: number): string => `<rect width="1024" height="1024" rx="${radius}" fill="${VIOLET}"/>`;

const ICONS = [
    { name: 'icon', size: 1024, drawing: ground(0) + mark(1) },
    // Android masks the outer third away, and supplies the ground.
    { name: 'adaptive-icon', size: 1024, drawing: mark(0.68) },
    { name: 'logo', size: 288, drawing: ground(240) + mark(1.05) },
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { name, size, drawing } of ICONS) {
    await page.setContent(`<svg width="${size}" height="${size}" viewBox="0 0 1024 1024">${drawing}</svg>`);
    await page.locator('svg').screenshot({ path: `app/assets/${name}.png`, omitBackground: true });
}
await browser.close();
