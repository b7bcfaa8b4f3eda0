import { mdiLinkOff, mdiPaletteOutline } from '@mdi/js';
import { ListRow } from '../../../../components/ui/ListRow';
import { Panel } from '../../../../components/ui/Panel';
import { useAnotherColour } from '../../../../hooks/listings/selling/useAnotherColour';
import type { DraftFormState } from '../../../../hooks/listings/selling/useDraftForm';
import { useWords } from '../../../../hooks/useWords';

export function ColourGroupPanel({ editor, reveal }: { editor: DraftFormState; reveal: (fields: string[]) => void }) {
  const { t } = useWords();
  const addColours = useAnotherColour(editor, reveal);
  return (
    <Panel rows>
      <ListRow icon={mdiPaletteOutline} title={t('selling.colours.add')} subtitle={t('selling.colours.addHint')} onPress={addColours} />
      {editor.form.colourGroup && (
        <ListRow icon={mdiLinkOff} title={t('selling.colours.unlink')} chevron={false} onPress={() => editor.edit({ colourGroup: null })} />
      )}
    </Panel>
  );
}
