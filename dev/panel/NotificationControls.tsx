import { type ReactElement, useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { Checkbox } from '../../src/components/ui/Checkbox';
import { LinkRow } from '../../src/components/ui/LinkRow';
import { ListRow, type RowContent } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Section } from '../../src/components/ui/Section';
import { getFrostAlertTime } from '../../src/domain/planNotifications';
import { useActions, usePlanner } from '../../src/hooks/usePlanner';
import type { NotificationMessage } from '../../src/services/types';
import { selectSettings } from '../../src/store/selectors';
import type { DevEnvironment } from '../createDevEnvironment';
import { NOTIFICATION_PERMISSION_OPTIONS } from '../devSettings';
import { moveClockTo } from '../moveClock';
import { ButtonGroup } from './ButtonGroup';
import { OptionGroup } from './OptionGroup';

const LIST_REFRESH_INTERVAL_MS = 500;

interface Props {
  environment: DevEnvironment;
  onClose(): void;
}

function buildRow({ title, body }: NotificationMessage, caption: string): RowContent {
  return { icon: 'notifications-outline', title, subtitle: `${body}\n${caption}` };
}

export function NotificationControls({ environment, onClose }: Props): ReactElement {
  const {
    settingsStore,
    notifications,
    services: { clock },
  } = environment;
  const { syncNotifications } = useActions();
  const { bringInTime } = usePlanner(selectSettings);
  const isSchedulingFailing = useStore(settingsStore, (settings) => settings.isSchedulingFailing);
  const [, refreshLists] = useReducer((renderCount: number) => renderCount + 1, 0);
  const delivered = notifications.getDelivered();
  const scheduled = notifications.getScheduled();

  useEffect(() => {
    const intervalId = setInterval(refreshLists, LIST_REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  /** Moves the clock forward to today's alert time, when that is still ahead. */
  async function runAlertCheck(): Promise<void> {
    await syncNotifications();
    const { date, time } = clock.toLocalDateTime(clock.getNow());
    const alertTime = getFrostAlertTime(bringInTime);
    if (time < alertTime) moveClockTo(settingsStore, clock, { date, time: alertTime });
  }

  function handleTap(): void {
    onClose();
    notifications.tapNotification();
  }

  return (
    <>
      <OptionGroup
        title="Notification permission"
        settingsStore={settingsStore}
        field="notificationPermission"
        options={NOTIFICATION_PERMISSION_OPTIONS}
        onChanged={syncNotifications}
      />
      <Checkbox
        label="Scheduling fails"
        isChecked={isSchedulingFailing}
        onChange={(isChecked) => settingsStore.setState({ isSchedulingFailing: isChecked })}
      />
      <ButtonGroup actions={[{ label: 'Run alert check', onPress: runAlertCheck }]} />
      <Section title={`Sent notifications: ${delivered.length}`}>
        <RowGroup>
          {delivered.map((message, index) => (
            <LinkRow key={index} {...buildRow(message, message.id)} onPress={handleTap} />
          ))}
        </RowGroup>
      </Section>
      <Section title={`Scheduled notifications: ${scheduled.length}`}>
        <RowGroup>
          {scheduled.map((notification) => {
            const { date, time } = clock.toLocalDateTime(notification.dueAt);
            return <ListRow key={notification.id} {...buildRow(notification, `${date} ${time}`)} />;
          })}
        </RowGroup>
      </Section>
    </>
  );
}
