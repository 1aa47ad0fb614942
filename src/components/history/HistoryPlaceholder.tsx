import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import { Banner } from '../ui/Banner';
import { Spinner } from '../ui/Spinner';

interface Props {
  hasFailed: boolean;
  onRetry(): void;
}

export function HistoryPlaceholder({ hasFailed, onRetry }: Props): ReactElement {
  if (!hasFailed) return <Spinner />;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={translate('history.readFailed')}
      actions={[{ label: translate('common.retry'), onPress: onRetry }]}
    />
  );
}
