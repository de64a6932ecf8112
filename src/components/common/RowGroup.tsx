import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from './Divider';
import { Surface } from './Surface';

/** A card whose children are separated by dividers. */
export const RowGroup = ({ children }: { children: ReactNode }) => (
  <Surface>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Surface>
);
