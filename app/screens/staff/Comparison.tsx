import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { StatusPill } from '../../components/StatusPill';
import { themedStyles } from '../../hooks/useTheme';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SPACE } from '../../utils/theme';
import { wordChanges } from '../../utils/wordChanges';
import type { Fact } from './facts';
import { PhotoStrip } from './PhotoStrip';

interface Props {
  /** Without it, `after` is shown alone. */
  before?: Fact[];
  after: Fact[];
  captions: [before: string, after: string];
}

const contentOf = (fact?: Fact) => JSON.stringify([fact?.text, fact?.photos?.map(({ key }) => key)]);

/** What differs comes first, side by side with its changes marked; the rest is shown once. */
export function Comparison({ before, after, captions }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { isPhone } = useWidth();
  const earlier = before ?? after;
  const rows = [...new Map([...earlier, ...after].map(({ id, label }) => [id, label]))].map(([id, label]) => {
    const [was, is] = [earlier, after].map(facts => facts.find(fact => fact.id === id));
    return { id, label, was, is, isChanged: contentOf(was) !== contentOf(is) };
  });
  const changed = rows.filter(row => row.isChanged);

  return (
    <>
      {before && changed.length === 0 && <StatusPill label={t('staff.unchanged')} />}
      {changed.map(({ id, label, was, is }) => (
        <Column key={id} gap="sm">
          <Row>
            <AppText variant="label" level={3}>
              {label}
            </AppText>
            <StatusPill label={t('staff.isChanged')} tone="warning" />
          </Row>
          <View style={[styles.sides, !isPhone && styles.sideBySide]}>
            {[was, is].map((fact, side) => (
              <Column key={side} gap="xs" grow={!isPhone} style={styles.side}>
                <AppText variant="tag" colour={side ? 'success' : 'danger'}>
                  {captions[side]}
                </AppText>
                <FactContent fact={fact} other={(side ? was : is) ?? { id, label }} mark={side ? 'added' : 'dropped'} />
              </Column>
            ))}
          </View>
        </Column>
      ))}
      <Column gap="sm">
        {rows.map(
          ({ id, label, is, isChanged }) =>
            !isChanged && (
              <View key={id} style={[styles.fact, !(isPhone && is?.photos) && styles.sideBySide]}>
                <AppText variant="small" colour="muted" style={isPhone ? !is?.photos && styles.narrowLabel : styles.label}>
                  {label}
                </AppText>
                <Column gap="xs" grow={!(isPhone && is?.photos)}>
                  <FactContent fact={is} />
                </Column>
              </View>
            )
        )}
      </Column>
    </>
  );
}

function FactContent({ fact, other, mark }: { fact?: Fact; other?: Fact; mark?: 'added' | 'dropped' }) {
  const styles = useStyles();
  const { t } = useWords();
  const { text, photos } = fact ?? { text: t('staff.nothing') };
  const stretches = fact && text && other ? wordChanges(text, other.text ?? '') : [{ text, changed: false }];
  return (
    <>
      {photos && (
        <PhotoStrip
          photos={photos}
          small={Boolean(text)}
          isMarked={({ key }) => Boolean(other && !other.photos?.some(photo => photo.key === key))}
        />
      )}
      {text ? (
        <AppText variant="small" colour={fact ? 'text' : 'muted'} selectable>
          {stretches.map((stretch, index) => (
            <AppText key={index} variant={stretch.changed ? 'label' : 'small'} style={stretch.changed && mark && styles[mark]}>
              {stretch.text}
            </AppText>
          ))}
        </AppText>
      ) : null}
    </>
  );
}

const useStyles = themedStyles(colours => ({
  sides: { gap: SPACE.sm },
  sideBySide: { flexDirection: 'row' },
  side: { padding: 12, borderRadius: RADIUS.md, borderWidth: 1, borderColor: colours.border },
  fact: { gap: SPACE.sm, paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: colours.border },
  label: { width: 150 },
  narrowLabel: { width: '34%' },
  dropped: { backgroundColor: colours.dangerSoft, color: colours.danger },
  added: { backgroundColor: colours.successSoft, color: colours.success },
}));
