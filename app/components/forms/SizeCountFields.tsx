import type { Choice } from '@marketplace/contract/catalogue/types';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Callout } from '../ui/Callout';
import { Column, Row } from '../ui/Layout';
import { TextField } from './TextField';

interface Props {
  sizes: Choice[];
  /** As typed, by the size's id. */
  counts: Record<string, string>;
  onChange: (counts: Record<string, string>) => void;
  error?: string;
  onFocus?: () => void;
  onBlur?: () => void;
}

export function SizeCountFields({ sizes, counts, onChange, error, ...focus }: Props) {
  const { t, language } = useWords();
  return (
    <Column gap="sm" role="group" aria-label={t('selling.field.sizeStock')}>
      <Row wrap align="flex-end">
        {sizes.map(({ id, label }) => (
          <View key={id} style={styles.cell}>
            <TextField
              label={label[language]}
              inputMode="numeric"
              selectTextOnFocus
              value={counts[id] ?? ''}
              onChangeText={count => onChange({ ...counts, [id]: count })}
              {...focus}
            />
          </View>
        ))}
      </Row>
      {error && <Callout tone="danger" text={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { width: 88 } });
