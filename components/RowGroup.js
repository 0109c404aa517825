import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A card with a divider between its children. */
export default function RowGroup({ children }) {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
