import type { WordingTerm } from '@marketplace/contract/api/screening';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { TextField } from '../../../components/forms/TextField';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { Column } from '../../../components/ui/Layout';
import { Panel } from '../../../components/ui/Panel';
import { QueryView } from '../../../components/ui/QueryView';
import { useTermForm, useTermRemoval } from '../../../hooks/moderation/useTerms';
import { useWords } from '../../../hooks/useWords';
import { useTermsQuery } from '../../../queries/terms';
import { CONTENT_WIDTH, SPACE } from '../../../utils/theme';

const EFFECTS = ['flag', 'allow'] as const;

export function TermList() {
  const query = useTermsQuery();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <NewTerm />
      <QueryView query={query}>{({ items }) => EFFECTS.map(effect => <TermsWith key={effect} effect={effect} terms={items} />)}</QueryView>
    </ScrollView>
  );
}

function NewTerm() {
  const { t } = useWords();
  const form = useTermForm();
  return (
    <Panel title={t('flags.terms.new')}>
      <TextField
        label={t('flags.terms.text')}
        hint={t('flags.terms.textHint')}
        error={form.error}
        value={form.text}
        autoCapitalize="none"
        onChangeText={form.setText}
        onSubmitEditing={form.add}
      />
      <Column gap="xxs" role="radiogroup" aria-label={t('flags.terms.effect')}>
        {EFFECTS.map(effect => (
          <ChoiceRow
            key={effect}
            kind="radio"
            flush
            label={t(`flags.terms.${effect}.choice`)}
            hint={t(`flags.terms.${effect}.hint`)}
            checked={form.effect === effect}
            onChange={() => form.setEffect(effect)}
          />
        ))}
      </Column>
      <Button label={t('flags.terms.add')} busy={form.isSaving} onPress={form.add} />
    </Panel>
  );
}

function TermsWith({ effect, terms }: { effect: WordingTerm['effect']; terms: WordingTerm[] }) {
  const { t } = useWords();
  const remove = useTermRemoval();
  const shown = terms.filter(term => term.effect === effect);
  return (
    <Panel title={t(`flags.terms.${effect}.title`)}>
      {shown.length === 0 && <AppText colour="muted">{t('flags.terms.none')}</AppText>}
      {shown.length > 0 && (
        <ChipRow>
          {shown.map(term => (
            <Chip key={term.id} label={term.text} removable onPress={() => remove(term)} />
          ))}
        </ChipRow>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ page: { maxWidth: CONTENT_WIDTH.narrow, padding: SPACE.md, gap: SPACE.md } });
