import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { RowDivider } from './RowDivider';

interface Props {
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </View>
      ))}
    </Card>
  );
}
