// Each gesture brings its own root, which keeps the library out of the first download.
export { Fragment as GestureRoot } from 'react';
