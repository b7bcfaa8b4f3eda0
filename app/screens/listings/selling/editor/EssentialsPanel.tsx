import { copyPrefixOf } from '@marketplace/contract/listings/listingRules';
import { mdiAutoFix, mdiContentPaste } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../../components/forms/TextField';
import { Button } from '../../../../components/ui/Button';
import { Callout } from '../../../../components/ui/Callout';
import { IconButton } from '../../../../components/ui/IconButton';
import { Column } from '../../../../components/ui/Layout';
import { Panel } from '../../../../components/ui/Panel';
import { useTitleProposal } from '../../../../hooks/listings/selling/useTitleProposal';
import { useWords } from '../../../../hooks/useWords';
import { UsualPriceHint } from '../../../prices/UsualPriceHint';
import { CurrencyField } from './CurrencyField';
import type { PanelProps } from './panelProps';
import { PriceInput } from './PriceInput';
import { PriceNotices } from './PriceNotices';

/** Title and price, which share a small phone's first screen with the photos. */
export function EssentialsPanel({ editor, anchor, onPaste }: PanelProps & { onPaste?: () => void }) {
  const { t } = useWords();
  const { form, edit, typing } = editor;
  const proposal = useTitleProposal(editor);
  const prefix = copyPrefixOf(editor.fields.title);

  return (
    <Panel gap="sm">
      <View ref={anchor('title')}>
        <TextField
          label={t('selling.field.title')}
          placeholder={t('selling.titleExample')}
          hint={prefix && t('selling.copyHint', { prefix })}
          suffix={
            onPaste && (
              <IconButton icon={mdiContentPaste} label={t('selling.paste.open')} colour="primary" style={styles.paste} onPress={onPaste} />
            )
          }
          value={form.title}
          onChangeText={title => edit({ title })}
          {...typing('title')}
        />
      </View>
      <Column gap="xs">
        <PriceInput editor={editor} anchor={anchor} name="price" />
        <CurrencyField value={form.currency} onChange={currency => edit({ currency })} />
      </Column>
      <UsualPriceHint goods={editor.fields} listingId={editor.draft?.listing?.id} />
      <PriceNotices editor={editor} />
      {proposal && (
        <Callout icon={mdiAutoFix} title={t('selling.proposal.title')} text={proposal.labels.join(' · ')}>
          <Button label={t('selling.proposal.accept')} variant="secondary" compact onPress={proposal.accept} />
        </Callout>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ paste: { marginVertical: -1, marginRight: -12 } });
