import { type ReactElement, useState } from 'react';
import type { LabelledPlace } from '../../domain/types/weather';
import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';

// Bounds the rows that one keystroke mounts. A country or a single letter matches dozens.
const PREVIEW_ROW_COUNT = 8;

interface Props {
  places: LabelledPlace[];
  onSelect(place: LabelledPlace): void;
}

function formatArea({ name, region, countryName }: LabelledPlace): string {
  return [name, countryName, ''].includes(region) ? countryName : `${region}, ${countryName}`;
}

/** Shows the best matches, and the rest on request. New places collapse the list again. */
export function PlaceResults({ places, onSelect }: Props): ReactElement {
  const [expandedPlaces, setExpandedPlaces] = useState<LabelledPlace[] | null>(null);
  const visiblePlaces = places === expandedPlaces ? places : places.slice(0, PREVIEW_ROW_COUNT);

  return (
    <>
      <RowGroup>
        {visiblePlaces.map((place) => (
          <LinkRow
            key={place.label}
            icon="location-outline"
            title={place.name}
            subtitle={formatArea(place)}
            onPress={() => onSelect(place)}
          />
        ))}
      </RowGroup>
      {visiblePlaces.length < places.length && (
        <Button
          variant="text"
          label={translate('placeSearch.showAll', { count: places.length })}
          onPress={() => setExpandedPlaces(places)}
        />
      )}
    </>
  );
}
