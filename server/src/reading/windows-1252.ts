/**
 * Some releases of Node, 20.20 among them, decode windows-1252 as Latin-1, which loses € and curly quotes.
 * One streaming call turns a decoder's faulty shortcut off for good. postal-mime only uses the global decoder.
 */
export function repairWindows1252(): void {
    if (new TextDecoder('windows-1252').decode(Uint8Array.of(0x80)) === '€') return;
    globalThis.TextDecoder = class extends TextDecoder {
        constructor(...settings: ConstructorParameters<typeof TextDecoder>) {
            super(...settings);
            if (this.encoding === 'windows-1252') this.decode(new Uint8Array(), { stream: true });
        }
    };
}
