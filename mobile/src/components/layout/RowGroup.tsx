import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';

interface RowGroupProps {
  children: ReactNode;
}

/** Puts a divider between its direct children. */
export function RowGroup({ children }: RowGroupProps) {
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
