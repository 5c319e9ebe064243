import { Children, Fragment, isValidElement } from 'react';
import type { ViewProps } from 'react-native';

import { Divider } from '../layout/Divider';
import { Card } from './Card';

/** A card that separates its direct children with dividers. */
export function RowGroup({ children, ...viewProps }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
