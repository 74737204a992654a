export { mergePostings as default } from './postings';
