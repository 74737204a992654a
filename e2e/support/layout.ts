/** Checks that a layout holds when text is long or large. */
import type { Locator, Page } from '@playwright/test';

/** As a phone's text size setting does: type grows, while margins, icons and the screen stay as they are. */
export async function enlargeText(page: Page) {
    // A browser narrows text to fit its row. A phone does so only where a class asks for it.
    await page.addStyleTag({ content: ':where([dir=auto]) { flex-shrink: 0; min-width: 0 }' });
    await page.evaluate((scale) => {
        const rules = [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules]);
        for (const rule of rules) {
            if (!(rule instanceof CSSStyleRule) || !/^\.(text|leading)-\\\[/.test(rule.selectorText)) continue;
            for (const name of ['font-size', 'line-height']) {
                const size = parseFloat(rule.style.getPropertyValue(name));
                if (size) rule.style.setProperty(name, `${size * scale}px`, rule.style.getPropertyPriority(name));
            }
        }
    }, 1.6);
}

/** Each piece of text that sticks out of its box, or lies over another. */
export function layoutFaultsIn(boxes: Locator) {
    return boxes.evaluateAll((elements) =>
        elements.flatMap((box) => {
            const { left, right } = box.getBoundingClientRect();
            const lines: { text: string; rect: DOMRect }[] = [];
            for (const nodes = document.createTreeWalker(box, NodeFilter.SHOW_TEXT); nodes.nextNode();) {
                const block = nodes.currentNode.parentElement!.closest('div, h1, h2')!;
                if (!block.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
                const range = new Range();
                range.selectNodeContents(nodes.currentNode);
                const text = range.toString().trim();
                // Text that is cut short on purpose still reports its hidden lines.
                const shown = block.getBoundingClientRect();
                const endsInDots =
                    getComputedStyle(block).textOverflow === 'ellipsis' && block.scrollWidth > block.clientWidth;
                for (const rect of endsInDots ? [shown] : range.getClientRects())
                    if (text && rect.top < shown.bottom - 4) lines.push({ text, rect });
            }
            // A line's box is a little larger than its letters.
            const overlap = (one: DOMRect, other: DOMRect) =>
                Math.min(one.right, other.right) - Math.max(one.left, other.left) > 1 &&
                Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > 6;
            return lines.flatMap(({ text, rect }, index) => [
                ...(rect.left < left || rect.right > right ? [`"${text}" sticks out`] : []),
                ...lines
                    .slice(0, index)
                    .flatMap((other) =>
                        other.text !== text && overlap(rect, other.rect) ? `"${text}" lies over "${other.text}"` : [],
                    ),
            ]);
        }),
    );
}
