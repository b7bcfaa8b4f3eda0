import { mdiAlertCircle, mdiCheckCircle, mdiClose } from '@mdi/js';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useCurrentToast, useFooterInFront, type ToastMessage } from '../../contexts/toasts';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const BRIEF_MS = 4000;
const LONG_MS = 10_000;
const ABOVE_TAB_BAR = 72;
const ICONS = { neutral: undefined, success: mdiCheckCircle, danger: mdiAlertCircle };

/** Draws what `showToast` is given. */
export function ToastHost() {
  const styles = useStyles();
  const { toast } = useCurrentToast();
  const { footer } = useFooterInFront();
  const clearance = footer ? footer.height + (footer.isTab ? ABOVE_TAB_BAR : SPACE.md) : ABOVE_TAB_BAR;
  const position = { bottom: useSafeAreaInsets().bottom + clearance };
  return (
    <View role="status" style={[styles.host, position]}>
      {toast && <ToastBar toast={toast} />}
    </View>
  );
}

function ToastBar({ toast }: { toast: ToastMessage }) {
  const styles = useStyles();
  const { t } = useWords();
  const [isHeld, setHeld] = useState(false);
  const { text, tone = 'neutral', actions = [] } = toast;
  const icon = ICONS[tone];

  useEffect(() => AccessibilityInfo.announceForAccessibility(toast.text), [toast]);
  useEffect(() => {
    if (isHeld) return;
    const timer = setTimeout(hideToast, toast.actions?.length || toast.tone === 'danger' ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast, isHeld]);

  const buttons = actions.map(({ label, onPress }) => (
    <Touchable
      key={label}
      style={styles.action}
      onFocus={() => setHeld(true)}
      onBlur={() => setHeld(false)}
      onPress={() => {
        hideToast();
        onPress();
      }}
    >
      <AppText variant="label" colour="inverseAction">
        {label}
      </AppText>
    </Touchable>
  ));

  return (
    <View style={styles.toast}>
      <View style={styles.line}>
        {icon && <Icon path={icon} size={20} colour="onInverse" />}
        <AppText variant="small" colour="onInverse" grow style={styles.text}>
          {text}
        </AppText>
        {actions.length === 1 && buttons}
        <IconButton icon={mdiClose} size={20} colour="onInverse" label={t('common.close')} onPress={hideToast} />
      </View>
      {actions.length > 1 && <View style={styles.actions}>{buttons}</View>}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  host: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, alignItems: 'center', pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: 520, borderRadius: RADIUS.md, backgroundColor: colours.inverse, boxShadow: SHADOW.floating },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md },
  text: { padding: SPACE.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', paddingHorizontal: SPACE.sm },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACE.sm },
}));
