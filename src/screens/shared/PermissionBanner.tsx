import type { ReactElement } from 'react';
import { Banner } from '../../components/ui/Banner';
import { useActions, usePlanner } from '../../hooks/usePlanner';
import { translate } from '../../i18n/translate';

interface Props {
  title: string;
  message: string;
}

/** Offers the way to allow notifications. Shows nothing when they are allowed. */
export function PermissionBanner({ title, message }: Props): ReactElement | null {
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
      title={title}
      message={message}
      actions={[action]}
    />
  );
}
