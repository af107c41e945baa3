import {useDeferredValue} from 'react';

/**
 * Mounts its children in a transition, which React renders in slices of 5 ms.
 * Audio shares the JS thread, and its output queue would underrun during one long render.
 * Never update a mounted FlashList in a transition: it mutates its state while rendering.
 */
const DeferredMount = ({children}) =>
  useDeferredValue(true, false) ? children : null;

export default DeferredMount;
