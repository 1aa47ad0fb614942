import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import { PermissionBanner } from './PermissionBanner';

export function SilentTimerBanner(): ReactElement {
  return (
    <PermissionBanner
      title={translate('timer.silentTitle')}
      message={translate('timer.silentMessage')}
    />
  );
}
