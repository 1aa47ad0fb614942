import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { ListRow, type RowContent } from './ListRow';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props extends RowContent {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isBusy?: boolean;
}

/** The whole row is the switch, so that it is one control with a full-size target. */
export function SwitchRow({ isOn, onChange, isBusy = false, ...content }: Props): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...content} accessory={isBusy ? <Spinner /> : indicator} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 50, padding: 2, borderRadius: radius.full, backgroundColor: colors.switchTrack },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radius.full, backgroundColor: colors.switchThumb },
}));
