import { isTag, isText, type ChildNode } from 'domhandler';
import fc from 'fast-check';
import { parseDocument } from 'htmlparser2';
import { expect, test } from 'vitest';
import { parseHtml, textIn, type Element, type HtmlNode } from '@/reading/html-tree';

const PIECES =
    `<p>|<p class=a>|<p class=b>|</p>|</br>|<br>|<b/>|<div hidden>|</div x>|</>|<table>|<tr>|<td colspan=2>|</table>|
    <form a=1>|<form a=2>|<svg>|</svg>|<math>|<image src=a>|<img src=b>|<font color=red>|<foreignObject>|<template>|<select>|
    <style>|</style>|<a href="a"|<a href="b">|<!-- a -->|<![CDATA[a]]>|<?a?>|<!doctype html>|<|>|"|&amp;|text`.split(
        /\|\s*/,
    );

function nodesOf(nodes: ChildNode[]): HtmlNode[] {
    return nodes.flatMap((node): HtmlNode[] => {
        if (isTag(node)) return [{ tag: { name: node.name, attribs: node.attribs }, children: nodesOf(node.children) }];
        return isText(node) && node.data ? [node.data] : [];
    });
}

test("the tree has the elements, attributes and text of htmlparser2's own, however broken the markup", () => {
    const markup = fc
        .array(fc.constantFrom(...PIECES), { maxLength: 40, size: 'max' })
        .map((pieces) => pieces.join(''));
    fc.assert(
        fc.property(markup, (html) => {
            expect(parseHtml(html).children).toEqual(nodesOf(parseDocument(html).children));
        }),
        { numRuns: 2000 },
    );
});

test('elements that are written alike share a tag', () => {
    expect(parseHtml('<p id=a>1</p><p id=b>2</p><p id=a>3</p>').tags).toEqual([
        { name: 'p', attribs: { id: 'a' } },
        { name: 'p', attribs: { id: 'b' } },
    ]);
});

test('text is read at any depth', () => {
    const [outermost] = parseHtml(`<div>a${'<span>'.repeat(50_000)}b</div>c`).children;
    expect(textIn(outermost as Element)).toBe('ab');
});
