import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { translate } from '../../i18n/translate';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

interface Props {
  color?: ColorName;
}

export function Spinner({ color = 'primary' }: Props): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={translate('common.loading')} color={colors[color]} />;
}
