import { advanceTime } from '../../../renderApp';

const MAX_NESTING_DEPTH = 3;

/** Each level of `DeferredContent` mounts one timer task after its parent. */
export const mountDeferredContent = async () => {
  for (let depth = 0; depth < MAX_NESTING_DEPTH; depth++) {
    await advanceTime(1);
  }
};
