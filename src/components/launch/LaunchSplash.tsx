import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { translate } from '../../i18n/translate';
import { createStylesHook } from '../../theme/useTheme';

/** Matches the native splash screen in app.json, so that the change between them is invisible. */
export function LaunchSplash(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Image
        aria-label={translate('common.appName')}
        source={require('../../../assets/splash-icon.png')}
        fadeDuration={0}
        style={styles.icon}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  icon: { width: 180, height: 180 },
}));
