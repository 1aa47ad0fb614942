import { fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderApp } from '../../support/renderApp';
import { queryHeading } from '../../support/screenQueries';
import { enterText, openPlant, performAction, pressButton } from '../../support/userActions';

function pressHardwareBack() {
  return performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('returns from Plant Detail to Today', async () => {
  await renderApp({ plants: [{}] });
  await openPlant();

  await pressHardwareBack();

  expect(queryHeading('Today')).toBeOnTheScreen();
});

it('does not return to onboarding after a place is saved', async () => {
  await renderApp({ place: null });
  await pressButton('Get started');
  await pressButton('Use my location');

  await pressHardwareBack();

  expect(queryHeading('No plants yet')).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await renderApp();
  await pressButton('Add a plant');
  await enterText('Name', 'Basil');

  await pressHardwareBack();

  expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
});

it('closes a dialog without confirming it', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Delete all data');

  await performAction(() => fireEvent(queryHeading('Delete all data?'), 'requestClose'));

  expect(queryHeading('Delete all data?')).toBeNull();
  expect(queryHeading('Settings')).toBeOnTheScreen();
});
