import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translate } from '../../src/i18n/translate';
import { createLocalPushGateway } from '../../src/services/localPushGateway';

jest.mock('expo-notifications');

const gateway = createLocalPushGateway();

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

it('creates a high-importance channel on Android', async () => {
  await gateway.register();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('plant-care', {
    name: translate('notifications.channelName'),
    importance: 6,
  });
});

it('creates no channel on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await gateway.register();

  expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});

it('creates the channel before the permission prompt', async () => {
  await gateway.register();

  const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCallOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallOrder).toBeLessThan(promptCallOrder);
});

it('requests permission for alerts and sounds only', async () => {
  await gateway.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

describe.each([
  ['granted', true],
  ['denied', false],
])('permission %s', (expectedResult, granted) => {
  it('is reported after the prompt', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true });

    expect(await gateway.register()).toBe(expectedResult);
  });

  it('is reported without a prompt when it is final', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false });

    expect(await gateway.register()).toBe(expectedResult);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

it('requests no push token', async () => {
  await gateway.register();

  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
});

it('sends a message as an immediate local notification', async () => {
  await gateway.send({ id: 'heatAlert:2027-07-01', title: 'Too hot today', body: '100% basil' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'heatAlert:2027-07-01',
    content: { title: 'Too hot today', body: '100% basil', sound: true },
    trigger: { channelId: 'plant-care' },
  });
});
