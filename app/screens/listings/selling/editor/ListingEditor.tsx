import { mdiContentPaste } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import { Column, Row } from '../../../../components/ui/Layout';
import { ScreenFrame } from '../../../../components/ui/ScreenFrame';
import { useDraftForm } from '../../../../hooks/listings/selling/useDraftForm';
import { useDraftPhotos } from '../../../../hooks/listings/selling/useDraftPhotos';
import { useFieldAnchors } from '../../../../hooks/listings/selling/useFieldAnchors';
import { useSubmission } from '../../../../hooks/listings/selling/useSubmission';
import { useWidth } from '../../../../hooks/useWidth';
import { useWords } from '../../../../hooks/useWords';
import { SPACE } from '../../../../utils/theme';
import { BatchButton } from '../batch/BatchButton';
import { UnfinishedBatches } from '../batch/UnfinishedBatches';
import { PhotosPanel } from '../photos/PhotosPanel';
import { BasicsPanel } from './BasicsPanel';
import { CardPreview, PREVIEW_WIDTH } from './CardPreview';
import { ColourGroupPanel } from './ColourGroupPanel';
import { DetailsPanel } from './DetailsPanel';
import { EditorNotices } from './EditorNotices';
import { EssentialsPanel } from './EssentialsPanel';
import { GiveUpButton } from './GiveUpButton';
import { PasteSheet } from './PasteSheet';
import { PlacePanel } from './PlacePanel';
import { PricePanel } from './PricePanel';
import { SubmitBar } from './SubmitBar';
import { SubmitWarningSheet } from './SubmitWarningSheet';

const IN_VIEW = Platform.select({ web: { position: 'sticky', top: SPACE.md } as unknown as ViewStyle });

interface Props {
  draftId: string;
  title: string;
  actions?: ReactNode;
  /** Leads to batches too, as the Sell tab does. */
  offersBatches?: boolean;
  onSubmitted: () => void;
  onDeleted?: () => void;
}

/** What submitting needs comes first, so that a quick seller can stop after the price. */
export function ListingEditor({ draftId, title, actions, offersBatches, onSubmitted, onDeleted }: Props) {
  const { t } = useWords();
  const editor = useDraftForm(draftId);
  const album = useDraftPhotos(editor);
  const { scroller, content, anchor, reveal } = useFieldAnchors();
  const submission = useSubmission(editor, { onBlocked: reveal, onSubmitted, onDeleted });
  const { isDesktop } = useWidth();
  const panel = { editor, anchor };
  const [isPasting, setPasting] = useState(false);
  const paste = submission.state === 'draft' ? () => setPasting(true) : undefined;
  // The photos take their place on the first screen.
  const showsShortcuts = offersBatches && album.photos.length + album.preparing === 0;

  return (
    <ScreenFrame
      title={title}
      actions={actions}
      scrollRef={scroller}
      footer={<SubmitBar submission={submission} isPreparing={album.preparing > 0} />}
    >
      <View ref={content} style={[styles.columns, submission.isSubmitting && styles.frozen]}>
        <Column grow gap="sm">
          <EditorNotices editor={editor} submission={submission} />
          {offersBatches && <UnfinishedBatches />}
          {showsShortcuts && (
            <Row wrap align="stretch">
              <Button
                label={t('selling.paste.open')}
                icon={mdiContentPaste}
                variant="secondary"
                compact
                style={styles.shortcut}
                onPress={paste}
              />
              <BatchButton style={styles.shortcut} />
            </Row>
          )}
          <View ref={anchor('photos')}>
            <PhotosPanel album={album} error={editor.errorAt('photos')} isStalled={submission.isStalled} />
          </View>
          <EssentialsPanel {...panel} onPaste={showsShortcuts ? undefined : paste} />
          <BasicsPanel {...panel} />
          <PricePanel {...panel} />
          <DetailsPanel {...panel} />
          <PlacePanel {...panel} />
          {submission.state !== 'removed' && <ColourGroupPanel editor={editor} reveal={reveal} />}
          {!isDesktop && <CardPreview editor={editor} />}
          {editor.draft && <GiveUpButton submission={submission} />}
        </Column>
        {isDesktop && (
          <View style={[styles.aside, IN_VIEW]}>
            <CardPreview editor={editor} />
          </View>
        )}
      </View>
      {isPasting && <PasteSheet editor={editor} onClose={() => setPasting(false)} />}
      {submission.question && <SubmitWarningSheet key={submission.question.title} question={submission.question} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg },
  shortcut: { flexGrow: 1 },
  aside: { width: PREVIEW_WIDTH },
  frozen: { pointerEvents: 'none' },
});
