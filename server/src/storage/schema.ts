/**
 * The tables as queries see them. Times are milliseconds since 1970, flags are 0 or 1, and a `sealed` column is JSON
 * under the mailbox's key.
 */
import type { AccountTables } from './tables/accounts';
import type { ActionItemTables } from './tables/action-items';
import type { BookingTables } from './tables/bookings';
import type { MessageTables } from './tables/messages';
import type { SearchTables } from './tables/search';
import type { StorageTables } from './tables/storage';

export type Tables = AccountTables & ActionItemTables & BookingTables & MessageTables & SearchTables & StorageTables;
