import type { ComponentProps, ReactElement } from 'react';
import { Leaf } from './Leaf';

type Props = ComponentProps<typeof Leaf>;

/** Two leaves with one base, at `-angle` and `angle`. */
export function LeafPair({ angle, ...leafProps }: Props): ReactElement {
  return (
    <>
      <Leaf {...leafProps} angle={-angle} />
      <Leaf {...leafProps} angle={angle} />
    </>
  );
}
