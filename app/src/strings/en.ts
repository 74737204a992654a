/** English: one file and one line a feature. */
export { common } from './common';
export { mail } from './mail';
