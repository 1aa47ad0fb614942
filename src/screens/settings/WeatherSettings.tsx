import { type ReactElement, useState } from 'react';
import { DistantPlaceDialog } from '../../components/place/DistantPlaceDialog';
import { Banner } from '../../components/ui/Banner';
import { LinkRow } from '../../components/ui/LinkRow';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { type LocationFailure, useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useActions, usePlanner } from '../../hooks/usePlanner';
import { useSavedPlace } from '../../hooks/useSavedPlace';
import { formatDistance } from '../../i18n/formatUnits';
import { translate } from '../../i18n/translate';
import { selectSettings } from '../../store/selectors';
import { useAppNavigation } from '../routes';

export function WeatherSettings(): ReactElement {
  const navigation = useAppNavigation();
  const { setUnits, setManualLocationMode, openAppSettings } = useActions();
  const { units, locationMode } = usePlanner(selectSettings);
  const { placeName, distanceKm } = useSavedPlace();
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const { isLocating, locateDevice, distantPlacePrompt } = useDeviceLocation(setFailure);

  function openSearch(): void {
    setFailure(null);
    navigation.navigate('PlaceSearch');
  }

  function handleModeChange(usesDevice: boolean): void {
    setFailure(null);
    if (usesDevice) void locateDevice();
    else void setManualLocationMode();
  }

  const searchAction = { label: translate('location.search'), onPress: openSearch };
  const settingsAction = { label: translate('common.openSettings'), onPress: openAppSettings };

  return (
    <Section title={translate('settings.weatherSection')}>
      {failure && (
        <Banner
          tone="sun"
          icon="navigate-outline"
          title={translate(`location.${failure}.title`)}
          message={translate(`location.${failure}.message`)}
          actions={failure === 'denied' ? [searchAction, settingsAction] : [searchAction]}
        />
      )}
      <RowGroup>
        <SwitchRow
          icon="navigate-outline"
          title={translate('location.useDevice')}
          subtitle={translate('settings.locationHint')}
          isOn={locationMode === 'device'}
          isBusy={isLocating}
          onChange={handleModeChange}
        />
        <LinkRow
          icon="location-outline"
          title={placeName}
          subtitle={
            locationMode === 'manual' || distanceKm === null
              ? translate('settings.manualPlace')
              : translate('location.distance', { distance: formatDistance(distanceKm, units) })
          }
          onPress={openSearch}
        />
        <ListRow
          icon="thermometer-outline"
          title={translate('settings.units')}
          accessory={
            <SegmentedControl
              label={translate('settings.units')}
              value={units}
              options={['celsius', 'fahrenheit']}
              getLabel={(option) => translate(`format.unitSymbol.${option}`)}
              onChange={setUnits}
              isInline
            />
          }
        />
      </RowGroup>
      <DistantPlaceDialog {...distantPlacePrompt} onDecline={openSearch} />
    </Section>
  );
}
