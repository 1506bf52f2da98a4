import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroupItem } from './ListGroupItem';

/** A card of rows with a divider between each pair of direct children. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}
