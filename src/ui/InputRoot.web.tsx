// In a browser gestures need no root, so their library is not evaluated until something uses one.
export { Fragment as InputRoot } from 'react';
