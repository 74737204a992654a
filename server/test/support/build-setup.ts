import { buildServer } from '../../../scripts/build-server';

/** Some tests run `pfmail` itself. */
export default () => buildServer();
