import {useDeferredValue} from 'react';

/**
 * Mounts its children in a transition, which React renders in slices of 5 ms.
 * Audio shares the JS thread, and would run dry during one long render.
 */
const DeferredMount = ({children}) =>
  useDeferredValue(true, false) ? children : null;

export default DeferredMount;
