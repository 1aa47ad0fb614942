import type { ReactElement } from 'react';
import { GardenHero } from '../components/illustrations/GardenHero';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { HeroHeading } from '../components/ui/HeroHeading';
import { ScrollScreen } from '../components/ui/ScrollScreen';
import { translate } from '../i18n/translate';
import type { ScreenProps } from './routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  return (
    <ScrollScreen
      hero={<GardenHero illustrations={['herb', 'fruiting', 'flower']} reservedHeight={380} />}
      footer={
        <Button
          label={translate('onboarding.start')}
          onPress={() => navigation.navigate('Location')}
        />
      }
    >
      <HeroHeading
        overline={translate('common.appName')}
        title={translate('onboarding.title')}
        message={translate('onboarding.purpose')}
      />
      <Banner tone="primary" icon="leaf-outline" message={translate('common.disclaimer')} />
    </ScrollScreen>
  );
}
