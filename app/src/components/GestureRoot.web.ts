/** In a browser gestures need no root, so their library does not run before the first screen. */
export { Fragment as GestureRoot } from 'react';
