import { beforeEach } from 'vitest';

beforeEach((test) => test.skip('PostgreSQL is not installed'));
