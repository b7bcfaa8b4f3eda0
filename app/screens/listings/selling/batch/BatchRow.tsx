import { leadingAttributesText } from '@marketplace/contract/catalogue/wording';
import { mdiArrowCollapseUp, mdiArrowSplitHorizontal, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AmountField } from '../../../../components/forms/AmountField';
import { TextField } from '../../../../components/forms/TextField';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Callout } from '../../../../components/ui/Callout';
import { ConfirmSheet } from '../../../../components/ui/ConfirmSheet';
import { IconButton } from '../../../../components/ui/IconButton';
import { Column, Row } from '../../../../components/ui/Layout';
import { Panel } from '../../../../components/ui/Panel';
import type { DraftForm } from '../../../../domain/listings/draftTypes';
import { useBatchRow } from '../../../../hooks/listings/selling/batch/useBatchRow';
import type { Anchor } from '../../../../hooks/listings/selling/useFieldAnchors';
import { useGo } from '../../../../hooks/useGo';
import { useWords } from '../../../../hooks/useWords';
import { SPACE } from '../../../../utils/theme';
import { categoryOptions, colourOptions } from '../editor/options';
import { ChoiceChip } from './ChoiceChip';
import { RowPhotos } from './RowPhotos';
import { SendingRow } from './SendingRow';

interface Props {
  id: string;
  number: number;
  canJoin: boolean;
  isChecked: boolean;
  anchor: Anchor;
  /** What a photo that is separated from this row starts from. */
  blank: DraftForm;
  /** Every row's title field, by number, so that the keyboard's Next key runs down the batch. */
  titles: Map<number, TextInput | null>;
}

const NEXT_KEY = { enterKeyHint: 'next', submitBehavior: 'submit', blurOnSubmit: false } as const;

export const BatchRow = memo(function BatchRow({ id, number, canJoin, isChecked, anchor, blank, titles }: Props) {
  const { t, language } = useWords();
  const go = useGo();
  const row = useBatchRow(id, isChecked);
  const { draft, form, fields, amount, edit, typing, errorAt } = row.editor;
  const price = useRef<TextInput>(null);
  const [isAsking, setAsking] = useState(false);
  if (draft?.queued) return <SendingRow editor={row.editor} onTakeBack={row.takeBack} />;

  const details = [fields.brand, fields.category && leadingAttributesText(fields.category, fields.attributes, language)].filter(Boolean);
  return (
    <View ref={anchor(id)} role="group" aria-label={t('selling.batch.row', { number })}>
      {canJoin && (
        <Button label={t('selling.batch.join')} icon={mdiArrowCollapseUp} variant="plain" compact style={styles.join} onPress={row.join} />
      )}
      <Panel gap="xs" style={styles.card}>
        <Row align="flex-start">
          <RowPhotos photos={form.photos} />
          <Row grow wrap align="flex-start">
            <TextField
              ref={input => void titles.set(number, input)}
              label={t('selling.field.title')}
              hideLabel
              placeholder={t('selling.field.title')}
              style={styles.title}
              value={form.title}
              onChangeText={row.setTitle}
              onSubmitEditing={() => price.current?.focus()}
              {...NEXT_KEY}
              {...typing('title')}
            />
            <AmountField
              ref={price}
              label={t('selling.field.priceMinor')}
              hideLabel
              placeholder={t('selling.field.priceMinor')}
              style={styles.price}
              currency={form.currency}
              value={amount('price')}
              onChange={({ text, currency }) => edit({ price: text, currency })}
              onSubmitEditing={() => titles.get(number + 1)?.focus()}
              {...NEXT_KEY}
              {...typing('priceMinor')}
            />
          </Row>
        </Row>
        <Row gap="none">
          <Row grow wrap gap="xs">
            {form.colourGroup && form.category ? (
              <ChoiceChip
                label={t('selling.field.colour')}
                options={colourOptions(language)}
                value={form.colour}
                onChange={row.setColour}
              />
            ) : (
              <ChoiceChip
                label={t('selling.field.category')}
                options={categoryOptions(language)}
                value={form.category}
                onChange={row.setCategory}
              />
            )}
            <AppText variant="caption" colour={errorAt('category') ? 'danger' : 'muted'} style={styles.details}>
              {errorAt('category') ?? details.join(' · ')}
            </AppText>
          </Row>
          <IconButton
            icon={mdiPencilOutline}
            label={t('selling.batch.more')}
            colour="primary"
            onPress={() => go.to('EditListing', { id })}
          />
          <IconButton icon={mdiTrashCanOutline} label={t('selling.deleteDraft')} colour="muted" onPress={() => setAsking(true)} />
        </Row>
        {form.photos.length > 1 && (
          <Column align="flex-start">
            <Button
              label={t('selling.batch.separate')}
              icon={mdiArrowSplitHorizontal}
              variant="plain"
              compact
              onPress={() => row.separate(blank)}
            />
          </Column>
        )}
        {row.problem && <Callout tone="danger" text={row.problem} />}
      </Panel>
      {isAsking && (
        <ConfirmSheet
          visible
          danger
          title={t('selling.deleteQuestion.draft')}
          confirmLabel={t('common.delete')}
          onConfirm={row.discard}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
  join: { alignSelf: 'flex-start', marginTop: -SPACE.sm },
  details: { flexShrink: 1 },
  title: { flexGrow: 3, flexShrink: 1, flexBasis: 240 },
  price: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
