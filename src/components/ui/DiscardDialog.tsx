import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  isOpen: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function DiscardDialog({ isOpen, ...handlers }: Props): ReactElement | null {
  if (!isOpen) return null;
  return (
    <ConfirmDialog
      title={translate('form.discardTitle')}
      message={translate('form.discardMessage')}
      confirmLabel={translate('form.discard')}
      cancelLabel={translate('form.keepEditing')}
      isDestructive
      {...handlers}
    />
  );
}
