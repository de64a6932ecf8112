import { advanceTime } from '../../../renderApp';

const MAX_NESTING_DEPTH = 3;
const FRAME_MS = 17;

/** Each level of `DeferredContent` mounts one frame after its parent. */
export const mountDeferredContent = async () => {
  for (let depth = 0; depth < MAX_NESTING_DEPTH; depth++) {
    await advanceTime(FRAME_MS);
  }
};
