import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import { Badge } from './Badge';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  onPress(): void;
}

/** The preview of a Pro feature for a free user. */
export function LockedRow({ icon, title, message, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={translate('locked.label', { title, message })} onPress={() => onPress()}>
      <ListRow
        icon={icon}
        title={title}
        subtitle={message}
        accessory={<Badge icon="lock-closed" tone="sun" label={translate('paywall.badge')} />}
      />
    </Touchable>
  );
}
