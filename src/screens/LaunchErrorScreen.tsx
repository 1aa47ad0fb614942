import { type ReactElement, useState } from 'react';
import { ErrorPage } from '../components/launch/ErrorPage';
import { DeleteAllDialog } from '../components/settings/DeleteAllDialog';
import { Button } from '../components/ui/Button';
import { useActions } from '../hooks/usePlanner';
import { translate } from '../i18n/translate';

interface Props {
  launchStatus: 'failed' | 'newerSchema';
}

export function LaunchErrorScreen({ launchStatus }: Props): ReactElement {
  const { launchApp, deleteDatabaseFile } = useActions();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <ErrorPage
      title={translate(`launch.${launchStatus}.title`)}
      message={translate(`launch.${launchStatus}.message`)}
    >
      <Button label={translate('common.retry')} onPress={launchApp} />
      <Button
        variant="dangerText"
        label={translate('launch.erase')}
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <DeleteAllDialog
          onConfirm={deleteDatabaseFile}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </ErrorPage>
  );
}
