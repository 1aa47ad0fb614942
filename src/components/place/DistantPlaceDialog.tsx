import type { ReactElement } from 'react';
import type { NearestPlace } from '../../domain/types/weather';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatDistance } from '../../i18n/formatUnits';
import { translate } from '../../i18n/translate';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Props {
  nearestPlace: NearestPlace | null;
  onConfirm(nearestPlace: NearestPlace): void;
  onDecline(): void;
  onClose(): void;
}

export function DistantPlaceDialog({
  nearestPlace,
  onConfirm,
  ...handlers
}: Props): ReactElement | null {
  const { units } = useDisplay();
  if (!nearestPlace) return null;

  const { place, distanceKm } = nearestPlace;
  return (
    <ConfirmDialog
      title={translate('location.distantTitle')}
      message={translate('location.distantMessage', {
        placeName: place.label,
        distance: formatDistance(distanceKm, units),
      })}
      confirmLabel={translate('location.distantConfirm', { name: place.name })}
      cancelLabel={translate('location.distantDecline')}
      onConfirm={() => onConfirm(nearestPlace)}
      {...handlers}
    />
  );
}
