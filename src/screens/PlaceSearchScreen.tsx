import { type ReactElement, useState } from 'react';
import { PlaceResults } from '../components/place/PlaceResults';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Icon } from '../components/ui/Icon';
import { InputBox } from '../components/ui/InputBox';
import { ListRow } from '../components/ui/ListRow';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollScreen } from '../components/ui/ScrollScreen';
import { Section } from '../components/ui/Section';
import { Spinner } from '../components/ui/Spinner';
import type { LabelledPlace } from '../domain/types/weather';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { useActions, usePlanner } from '../hooks/usePlanner';
import { translate } from '../i18n/translate';
import { selectIsOnboarded } from '../store/selectors';
import type { ScreenProps } from './routes';

export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactElement {
  const { selectPlace } = useActions();
  const isOnboarded = usePlanner(selectIsOnboarded);
  const [text, setText] = useState('');
  const query = text.trim();
  const search = usePlaceSearch(query);
  const locationFailure = route.params?.locationFailure;

  async function handleSelect(place: LabelledPlace): Promise<void> {
    const isSaved = await selectPlace(place, null);
    // During onboarding the navigator replaces this screen as soon as a place is saved.
    if (isSaved && isOnboarded && navigation.isFocused()) navigation.goBack();
  }

  function renderResults(): ReactElement {
    if (query === '') {
      return (
        <EmptyState
          icon="map-outline"
          title={translate('placeSearch.idleTitle')}
          message={translate('placeSearch.idleMessage')}
        />
      );
    }
    if (search.status === 'failed') {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={translate('placeSearch.failedTitle')}
          message={translate('placeSearch.failedMessage')}
        >
          <Button label={translate('common.retry')} onPress={search.retry} />
        </EmptyState>
      );
    }
    if (!search.value) {
      return (
        <Card>
          <ListRow icon="map-outline" title={translate('placeSearch.searching')} />
        </Card>
      );
    }
    if (search.value.places.length === 0) {
      return (
        <EmptyState
          icon="trail-sign-outline"
          tone="sun"
          title={translate('placeSearch.noMatchTitle', { query: search.value.query })}
          message={translate('placeSearch.noMatchMessage')}
        />
      );
    }
    return <PlaceResults places={search.value.places} onSelect={handleSelect} />;
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={translate('placeSearch.title')} onExit={navigation.goBack} />}
    >
      {locationFailure && (
        <Banner
          tone="sun"
          icon="navigate-outline"
          title={translate(`location.${locationFailure}.title`)}
          message={translate(`location.${locationFailure}.message`)}
        />
      )}
      <Section title={translate('placeSearch.label')}>
        <InputBox
          label={translate('placeSearch.label')}
          placeholder={translate('placeSearch.placeholder')}
          value={text}
          onChangeText={setText}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          accessory={search.status === 'loading' ? <Spinner /> : <Icon name="search" size={20} />}
        />
      </Section>
      {renderResults()}
    </ScrollScreen>
  );
}
