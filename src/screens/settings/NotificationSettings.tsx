import type { ReactElement } from 'react';
import { DateTimeRow } from '../../components/ui/DateTimeRow';
import type { IconName } from '../../components/ui/Icon';
import { LockedRow } from '../../components/ui/LockedRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useDisclosureGroup } from '../../components/ui/useDisclosureGroup';
import { useActions, usePlanner } from '../../hooks/usePlanner';
import { translate } from '../../i18n/translate';
import type {
  NotificationToggle,
  ReminderTimeField,
} from '../../store/actions/notificationActions';
import { selectSettings } from '../../store/selectors';
import { useAppNavigation } from '../routes';
import { PermissionBanner } from '../shared/PermissionBanner';

export function LockedNotificationSettings(): ReactElement {
  const navigation = useAppNavigation();

  function renderRow(feature: 'reminders' | 'alerts', icon: IconName): ReactElement {
    return (
      <LockedRow
        icon={icon}
        title={translate(`paywall.${feature}.title`)}
        message={translate(`paywall.${feature}.message`)}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }

  return (
    <RowGroup>
      {renderRow('reminders', 'alarm-outline')}
      {renderRow('alerts', 'snow-outline')}
    </RowGroup>
  );
}

export function NotificationSettings(): ReactElement {
  const { setNotificationToggle, setReminderTime } = useActions();
  const settings = usePlanner(selectSettings);
  const permission = usePlanner((state) => state.notificationPermission);
  const getDisclosure = useDisclosureGroup();

  function renderToggle(toggle: NotificationToggle, icon: IconName): ReactElement {
    return (
      <SwitchRow
        icon={icon}
        title={translate(`settings.${toggle}`)}
        isOn={settings[toggle] && permission === 'granted'}
        onChange={(isOn) => setNotificationToggle(toggle, isOn)}
      />
    );
  }

  function renderTime(field: ReminderTimeField, icon: IconName): ReactElement {
    return (
      <DateTimeRow
        icon={icon}
        title={translate(`settings.${field}`)}
        mode="time"
        value={settings[field]}
        onChange={(time) => setReminderTime(field, time)}
        {...getDisclosure(field)}
      />
    );
  }

  return (
    <>
      <PermissionBanner
        title={translate('settings.notificationsDeniedTitle')}
        message={translate('settings.notificationsDeniedMessage')}
      />
      <RowGroup>
        {renderToggle('reminders', 'alarm-outline')}
        {renderTime('putOutTime', 'sunny-outline')}
        {renderTime('bringInTime', 'moon-outline')}
        {renderToggle('frostAlerts', 'snow-outline')}
        {renderToggle('heatAlerts', 'flame-outline')}
      </RowGroup>
    </>
  );
}
