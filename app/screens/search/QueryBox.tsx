import { LIMITS } from '@marketplace/contract/limits';
import { mdiCloseCircle, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { useQueryBox } from '../../hooks/search/useQueryBox';
import { useSearchFocus } from '../../hooks/search/useSearchFocus';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from '../../utils/theme';

/** A desktop's bar is grey, where a phone's is white. */
export function useSearchPill() {
  const styles = useStyles();
  return [styles.pill, useWidth().isDesktop && styles.raised];
}

/** Searches as the person types. Suggestions sit under the box and cover no result. */
export function QueryBox({ searched, onSearch }: { searched: string; onSearch: (words: string) => void }) {
  const styles = useStyles();
  const pill = useSearchPill();
  const colours = usePalette();
  const { t } = useWords();
  const input = useSearchFocus();
  const [hasFocus, setFocus] = useState(false);
  const { text, type, submit, suggestions } = useQueryBox(searched, onSearch);

  function clear() {
    submit('');
    input.current?.focus();
  }

  return (
    <View>
      <Row>
        <View style={[pill, hasFocus && styles.focused]}>
          <Icon path={mdiMagnify} size={22} colour="muted" />
          <TextInput
            ref={input}
            role="searchbox"
            aria-label={t('common.search')}
            placeholder={t('search.placeholder')}
            placeholderTextColor={colours.muted}
            value={text}
            maxLength={LIMITS.queryMax}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={type}
            onSubmitEditing={() => submit(text)}
            onFocus={() => setFocus(true)}
            onBlur={() => setFocus(false)}
            style={styles.input}
          />
          {text !== '' && (
            <IconButton icon={mdiCloseCircle} size={20} colour="muted" label={t('search.clear')} onPress={clear} style={styles.clear} />
          )}
        </View>
      </Row>
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('search.suggestions')} style={styles.suggestions}>
          <ChipRow scrolls inset>
            {suggestions.map(words => (
              <Chip key={words} icon={mdiMagnify} label={words} onPress={() => submit(words)} />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  pill: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: 12,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colours.sunken,
    backgroundColor: colours.sunken,
  },
  raised: { borderColor: colours.border, backgroundColor: colours.surface },
  focused: { borderColor: colours.primary },
  // The pill shows the focus, so the browser's own ring is turned off.
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0, fontSize: TYPE.body.fontSize, color: colours.text, outlineWidth: 0 },
  clear: { marginVertical: -1 },
  suggestions: { marginHorizontal: -SPACE.md },
}));
