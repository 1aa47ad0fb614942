import type { ReactElement, ReactNode } from 'react';
import { ListRow, type RowContent } from './ListRow';
import { RowValue } from './RowValue';
import { Touchable } from './Touchable';
import type { Disclosure } from './useDisclosureGroup';

interface Props extends RowContent, Disclosure {
  valueText: string;
  /** Mounted only while the row is open. */
  children: ReactNode;
}

export function DisclosureRow({
  valueText,
  isOpen,
  onOpenChange,
  children,
  ...content
}: Props): ReactElement {
  return (
    <>
      <Touchable
        aria-label={`${content.title}: ${valueText}`}
        accessibilityHint={content.subtitle}
        aria-expanded={isOpen}
        onPress={() => onOpenChange(!isOpen)}
      >
        <ListRow {...content} accessory={<RowValue text={valueText} isOpen={isOpen} />} />
      </Touchable>
      {isOpen && children}
    </>
  );
}
