import type { moderation } from '@marketplace/contract/locales/en/deferred/moderation';
import { AppText } from '../../components/ui/AppText';
import { Column, Row } from '../../components/ui/Layout';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { RADIUS } from '../../utils/theme';

type Counted<Key> = Key extends `${infer Name}_other` ? Name : never;
type TallyName = Counted<keyof typeof moderation.tally>;

/** The figures of a shop's or an account's record. */
export function Tallies<Name extends TallyName>({ names, record }: { names: readonly Name[]; record: Record<Name, number> }) {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Row wrap align="stretch">
      {names.map(name => (
        <Column key={name} gap="none" padding="sm" style={styles.tally}>
          <AppText variant="title">{record[name]}</AppText>
          <AppText variant="caption" colour="muted">
            {t(`moderation.tally.${name as TallyName}`, { count: record[name] as number })}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  tally: { flexGrow: 1, flexBasis: 88, borderRadius: RADIUS.md, backgroundColor: colours.background },
}));
