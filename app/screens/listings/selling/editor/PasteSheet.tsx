import { mdiAutoFix } from '@mdi/js';
import { TextField } from '../../../../components/forms/TextField';
import { Button } from '../../../../components/ui/Button';
import { Callout } from '../../../../components/ui/Callout';
import { Sheet } from '../../../../components/ui/Sheet';
import type { DraftFormState } from '../../../../hooks/listings/selling/useDraftForm';
import { usePastedPost } from '../../../../hooks/listings/selling/usePastedPost';
import { useWords } from '../../../../hooks/useWords';
import { problemText } from '../../../../utils/failure';

/** Shows what a WhatsApp post would fill in, before it does. */
export function PasteSheet({ editor, onClose }: { editor: DraftFormState; onClose: () => void }) {
  const { t } = useWords();
  const { text, setText, isTooLong, proposal } = usePastedPost(editor);

  function accept() {
    if (proposal) void editor.edit(proposal.edit);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('selling.paste.title')}
      onClose={onClose}
      footer={<Button label={t('selling.paste.accept')} disabled={!proposal} onPress={accept} />}
    >
      <TextField
        label={t('selling.paste.field')}
        multiline
        placeholder={t('selling.paste.placeholder')}
        hint={t(text.trim() && !proposal ? 'selling.paste.nothing' : 'selling.paste.hint')}
        error={isTooLong ? problemText('too_long') : undefined}
        value={text}
        onChangeText={setText}
      />
      {proposal && <Callout icon={mdiAutoFix} title={t('selling.paste.found')} text={proposal.labels.join('\n')} />}
    </Sheet>
  );
}
