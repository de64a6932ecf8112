import type { ReactElement } from 'react';
import { DeferredContent } from '../common/DeferredContent';

const BATCH_SIZE = 8;

/** Mounts `children` one batch at a time, for a list of up to 50 rows that cannot be virtualized. */
export const BatchedRows = ({ children }: { children: ReactElement[] }) => (
  <>
    {children.slice(0, BATCH_SIZE)}
    {children.length > BATCH_SIZE && (
      <DeferredContent>
        <BatchedRows>{children.slice(BATCH_SIZE)}</BatchedRows>
      </DeferredContent>
    )}
  </>
);
