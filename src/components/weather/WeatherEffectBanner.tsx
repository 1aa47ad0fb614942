import type { ReactElement } from 'react';
import type { WeatherEffect } from '../../domain/previewWeatherEffect';
import { formatNames } from '../../i18n/formatNames';
import { translate } from '../../i18n/translate';
import { Banner } from '../ui/Banner';

const AFFECTED_GROUPS = ['paused', 'broughtIn', 'covered'] as const;

interface Props {
  effect: WeatherEffect;
}

export function WeatherEffectBanner({ effect }: Props): ReactElement {
  function describeGroup(group: keyof WeatherEffect): string {
    return translate(`weatherForm.effect.${group}`, { names: formatNames(effect[group]) });
  }

  const groups = AFFECTED_GROUPS.filter((group) => effect[group].length > 0);
  if (groups.length > 0) {
    const icon = effect.paused.length > 0 ? 'home' : 'moon';
    return <Banner tone="cold" icon={icon} title={groups.map(describeGroup).join(' ')} />;
  }
  const title =
    effect.unaffected.length > 0
      ? describeGroup('unaffected')
      : translate('weatherForm.effect.none');
  return <Banner tone="primary" icon="leaf-outline" title={title} />;
}
