import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Props {
  onConfirm(): void;
  onClose(): void;
}

export function DeleteAllDialog(handlers: Props): ReactElement {
  return (
    <ConfirmDialog
      title={translate('settings.deleteAllTitle')}
      message={translate('settings.deleteAllMessage')}
      confirmLabel={translate('settings.deleteAllConfirm')}
      isDestructive
      {...handlers}
    />
  );
}
