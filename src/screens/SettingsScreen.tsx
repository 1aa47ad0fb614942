import { type ReactElement, useState } from 'react';
import { DeleteAllDialog } from '../components/settings/DeleteAllDialog';
import { AppText } from '../components/ui/AppText';
import { LinkRow } from '../components/ui/LinkRow';
import { ListRow } from '../components/ui/ListRow';
import { RowGroup } from '../components/ui/RowGroup';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollScreen } from '../components/ui/ScrollScreen';
import { Section } from '../components/ui/Section';
import { showErrorToast, showSuccessToast } from '../components/ui/toasts';
import { useActions, usePlanner } from '../hooks/usePlanner';
import { translate } from '../i18n/translate';
import { selectIsPro } from '../store/selectors';
import type { ScreenProps } from './routes';
import { LockedNotificationSettings, NotificationSettings } from './settings/NotificationSettings';
import { WeatherSettings } from './settings/WeatherSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { restorePurchase, deleteAllData } = useActions();
  const isPro = usePlanner(selectIsPro);
  const [isRestoring, setIsRestoring] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function handleRestore(): Promise<void> {
    setIsRestoring(true);
    const status = await restorePurchase();
    setIsRestoring(false);
    const showToast = status === 'restored' ? showSuccessToast : showErrorToast;
    showToast(translate(`purchase.${status}`));
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={translate('settings.title')} onExit={navigation.goBack} />}
    >
      <WeatherSettings />
      <Section title={translate('settings.notificationSection')}>
        {isPro ? <NotificationSettings /> : <LockedNotificationSettings />}
      </Section>
      <Section title={translate('common.appName')}>
        <RowGroup>
          {isPro ? (
            <ListRow
              icon="sparkles-outline"
              title={translate('paywall.title')}
              subtitle={translate('settings.proActive')}
            />
          ) : (
            <LinkRow
              icon="sparkles-outline"
              title={translate('paywall.title')}
              subtitle={translate('settings.proOffer')}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
          <LinkRow
            icon="refresh"
            title={translate('paywall.restore')}
            isBusy={isRestoring}
            onPress={handleRestore}
          />
          <LinkRow
            icon="information-circle-outline"
            title={translate('settings.guidance')}
            onPress={() => navigation.navigate('Guidance')}
          />
          <LinkRow
            icon="trash-outline"
            iconColor="danger"
            titleColor="danger"
            title={translate('settings.deleteAll')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </RowGroup>
      </Section>
      <AppText variant="caption" color="textSecondary" isCentered>
        {translate('common.disclaimer')}
      </AppText>
      {isConfirmingDelete && (
        <DeleteAllDialog onConfirm={deleteAllData} onClose={() => setIsConfirmingDelete(false)} />
      )}
    </ScrollScreen>
  );
}
