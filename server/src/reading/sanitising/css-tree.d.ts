/** These parts of css-tree load without its tables of CSS syntax. Its types know only the whole. */
declare module 'css-tree/tokenizer' {
    export { tokenize, tokenTypes } from 'css-tree';
}

declare module 'css-tree/utils' {
    export { string, url } from 'css-tree';
}
