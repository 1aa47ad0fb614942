import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type RowContent } from './ListRow';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props extends RowContent {
  onPress(): void;
  isBusy?: boolean;
}

export function LinkRow({ onPress, isBusy = false, ...content }: Props): ReactElement {
  const { title, subtitle } = content;
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
    >
      <ListRow
        {...content}
        accessory={
          isBusy ? <Spinner /> : <Icon name="chevron-forward" color="textSecondary" size={18} />
        }
      />
    </Touchable>
  );
}
