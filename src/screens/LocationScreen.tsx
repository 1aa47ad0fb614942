import type { ReactElement } from 'react';
import { GardenHero } from '../components/illustrations/GardenHero';
import { DistantPlaceDialog } from '../components/place/DistantPlaceDialog';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { HeroHeading } from '../components/ui/HeroHeading';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollScreen } from '../components/ui/ScrollScreen';
import { useDeviceLocation } from '../hooks/useDeviceLocation';
import { translate } from '../i18n/translate';
import type { ScreenProps } from './routes';

export function LocationScreen({ navigation }: ScreenProps<'Location'>): ReactElement {
  const { isLocating, locateDevice, distantPlacePrompt } = useDeviceLocation((locationFailure) =>
    navigation.navigate('PlaceSearch', { locationFailure })
  );

  function openSearch(): void {
    navigation.navigate('PlaceSearch');
  }

  return (
    <ScrollScreen
      header={<ScreenHeader onExit={navigation.goBack} />}
      hero={<GardenHero illustrations={['spike', 'tree', 'leafy']} reservedHeight={380} />}
      footer={
        <>
          <Button
            icon="navigate"
            label={translate(isLocating ? 'location.locating' : 'location.useDevice')}
            isBusy={isLocating}
            onPress={locateDevice}
          />
          <Button variant="text" label={translate('location.search')} onPress={openSearch} />
        </>
      }
    >
      <HeroHeading title={translate('location.title')} message={translate('location.message')} />
      <Banner tone="primary" icon="lock-closed-outline" message={translate('location.privacy')} />
      <DistantPlaceDialog {...distantPlacePrompt} onDecline={openSearch} />
    </ScrollScreen>
  );
}
