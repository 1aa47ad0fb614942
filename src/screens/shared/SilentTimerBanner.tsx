import type { ReactElement } from 'react';
import { Banner } from '../../components/ui/Banner';
import { useActions, usePlanner } from '../../hooks/usePlanner';
import { translate } from '../../i18n/translate';

/** Render while a timer runs. Shows nothing when notifications are allowed. */
export function SilentTimerBanner(): ReactElement | null {
  const { openAppSettings, requestNotificationPermission } = useActions();
  const permission = usePlanner((state) => state.notificationPermission);
  if (permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: translate('common.openSettings'), onPress: openAppSettings }
      : { label: translate('timer.allowNotifications'), onPress: requestNotificationPermission };
  return (
    <Banner
      tone="sun"
      icon="notifications-off-outline"
      title={translate('timer.silentTitle')}
      message={translate('timer.silentMessage')}
      actions={[action]}
    />
  );
}
