import { mdiAccount } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { serverUrl } from '../../utils/serverUrl';
import { RADIUS, UNDER_PICTURES } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';

const initialsOf = (name: string): string =>
  name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

/** Decorative: the name is always written beside it. */
export function Avatar({ name, url, size = 40 }: { name: string; url?: string | null; size?: number }) {
  const styles = useStyles();
  const initials = initialsOf(name);
  const isUploaded = url?.startsWith('/');
  const sizes = { disc: { width: size, height: size }, text: { fontSize: size * 0.38, lineHeight: size * 0.5 } };
  return (
    <View aria-hidden style={[styles.disc, sizes.disc]}>
      {initials ? (
        <AppText variant="strong" colour="primary" allowFontScaling={false} style={sizes.text}>
          {initials}
        </AppText>
      ) : (
        <Icon path={mdiAccount} size={size * 0.6} colour="primary" />
      )}
      {url ? (
        <RemoteImage uri={isUploaded ? serverUrl(url) : url} style={[StyleSheet.absoluteFill, !isUploaded && UNDER_PICTURES]} />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colours.primarySoft,
  },
}));
