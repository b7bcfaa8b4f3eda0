import { placeText } from '@marketplace/contract/cities';
import { deliveryText } from '@marketplace/contract/listings/delivery';
import { mdiTruckOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SelectField } from '../../../../components/forms/SelectField';
import { Button } from '../../../../components/ui/Button';
import { ListRow } from '../../../../components/ui/ListRow';
import { Panel } from '../../../../components/ui/Panel';
import { Sheet } from '../../../../components/ui/Sheet';
import type { BatchDraft } from '../../../../domain/listings/batchTypes';
import { useSharedTerms } from '../../../../hooks/listings/selling/batch/useSharedTerms';
import type { Anchor } from '../../../../hooks/listings/selling/useFieldAnchors';
import { useWords } from '../../../../hooks/useWords';
import { categoryOptions } from '../editor/options';
import { CurrencyField } from '../editor/CurrencyField';
import { PlaceFields } from '../editor/PlacePanel';

/** `rows` holds at least one. */
export function SharedTermsPanel({ rows, anchor }: { rows: BatchDraft[]; anchor: Anchor }) {
  const { t, language } = useWords();
  const { editor, currency, category, setCategory } = useSharedTerms(rows);
  const [isPlaceOpen, setPlaceOpen] = useState(false);
  const close = () => setPlaceOpen(false);
  const { city, commune } = editor.fields;
  const delivery = editor.blocking.deliveryFeeMinor ? t('selling.batch.noFee') : deliveryText(editor.fields, language);

  return (
    <Panel title={t('selling.batch.shared')} gap="xs">
      <SelectField
        label={t('selling.field.category')}
        options={[{ value: null, label: t('selling.batch.fromTitles') }, ...categoryOptions(language)]}
        value={category}
        onChange={setCategory}
      />
      <CurrencyField value={currency} onChange={chosen => editor.edit({ currency: chosen })} />
      <ListRow
        icon={mdiTruckOutline}
        title={t('selling.section.place')}
        subtitle={[city && placeText(city, commune), delivery].filter(Boolean).join(' · ')}
        style={styles.flush}
        onPress={() => setPlaceOpen(true)}
      />
      <Sheet
        visible={isPlaceOpen}
        title={t('selling.section.place')}
        onClose={close}
        footer={<Button label={t('selling.done')} onPress={close} />}
      >
        <PlaceFields editor={editor} anchor={anchor} />
      </Sheet>
    </Panel>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0, paddingVertical: 0 } });
