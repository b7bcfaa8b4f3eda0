import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Column, Row } from '../../components/ui/Layout';
import { StatusPill } from '../../components/ui/StatusPill';
import { wordChanges } from '../../domain/moderation/wordChanges';
import { themedStyles } from '../../hooks/useTheme';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SPACE } from '../../utils/theme';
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
      {before && changed.length === 0 && <StatusPill label={t('moderation.unchanged')} />}
      {changed.map(({ id, label, was, is }) => (
        <Column key={id} gap="sm">
          <Row>
            <AppText variant="label" level={3}>
              {label}
            </AppText>
            <StatusPill label={t('moderation.isChanged')} tone="warning" />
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
  const { text, photos } = fact ?? { text: t('moderation.nothing') };
  const segments = fact && text && other ? wordChanges(text, other.text ?? '') : [{ text, changed: false }];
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
          {segments.map((segment, index) => (
            <AppText key={index} variant={segment.changed ? 'label' : 'small'} style={segment.changed && mark && styles[mark]}>
              {segment.text}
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
