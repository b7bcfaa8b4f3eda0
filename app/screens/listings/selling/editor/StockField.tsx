import { sizesOf } from '@marketplace/contract/listings/stock';
import { ChoiceRow } from '../../../../components/forms/ChoiceRow';
import { SizeCountFields } from '../../../../components/forms/SizeCountFields';
import { TextField } from '../../../../components/forms/TextField';
import { useWords } from '../../../../hooks/useWords';
import type { PanelProps } from './panelProps';

/** One figure or, for a listing in several sizes, a count of each if the seller wants. */
export function StockField({ editor: { form, fields, edit, typing, blocking } }: Pick<PanelProps, 'editor'>) {
  const { t } = useWords();
  const sizes = sizesOf(form);
  const counts = sizes.length > 0 && form.sizeStock;
  const input = typing('stock');
  return (
    <>
      {(counts || sizes.length > 1) && (
        <ChoiceRow
          kind="switch"
          flush
          label={t(form.category === 'shoes' ? 'upkeep.sizes.byShoeSize' : 'upkeep.sizes.bySize')}
          checked={Boolean(counts)}
          onChange={isOn =>
            edit(isOn ? { sizeStock: {} } : { sizeStock: undefined, stock: fields.stock ? String(fields.stock) : form.stock })
          }
        />
      )}
      {counts ? (
        <SizeCountFields
          sizes={sizes}
          counts={counts}
          onChange={sizeStock => edit({ sizeStock })}
          {...input}
          error={input.error && t(blocking.stock === 'too_small' ? 'upkeep.sizes.noneLeft' : 'upkeep.sizes.badCount')}
        />
      ) : (
        <TextField
          label={t('selling.field.stock')}
          inputMode="numeric"
          selectTextOnFocus
          value={form.stock}
          onChangeText={stock => edit({ stock })}
          {...input}
        />
      )}
    </>
  );
}
