import {useDeferredValue} from 'react';

/**
 * Mounts its children in a transition, which React renders in slices of 5 ms.
 * Audio shares the JS thread, and its output queue would underrun during one long render.
 * Never change a mounted FlashList's data in a transition: it mutates its state while rendering.
 */
const DeferredMount = ({placeholder = null, children}) =>
  useDeferredValue(true, false) ? children : placeholder;

export default DeferredMount;
