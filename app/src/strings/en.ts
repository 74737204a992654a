/** English: one file and one line a feature. */
export { common } from './common';
export { mail } from './mail';
export { addresses } from './addresses';
export { search } from './search';
export { settings } from './settings';
export { signIn } from './signIn';
export { needsYou } from './needsYou';
export { reminders } from './reminders';
export { privacy } from './privacy';
export { bookings } from './bookings';
export { compose } from './compose';
export { exporting } from './exporting';
export { filters } from './filters';
export { folders } from './folders';
export { labels } from './labels';
export { companions } from './companions';
