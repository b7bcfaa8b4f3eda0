import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Column } from '../../../../components/ui/Layout';
import { ScreenFrame } from '../../../../components/ui/ScreenFrame';
import { useDraftForm } from '../../../../hooks/listings/selling/useDraftForm';
import { useDraftPhotos } from '../../../../hooks/listings/selling/useDraftPhotos';
import { useFieldAnchors } from '../../../../hooks/listings/selling/useFieldAnchors';
import { useSubmission } from '../../../../hooks/listings/selling/useSubmission';
import { useWidth } from '../../../../hooks/useWidth';
import { SPACE } from '../../../../utils/theme';
import { PhotosPanel } from '../photos/PhotosPanel';
import { BasicsPanel } from './BasicsPanel';
import { CardPreview, PREVIEW_WIDTH } from './CardPreview';
import { DetailsPanel } from './DetailsPanel';
import { EditorNotices } from './EditorNotices';
import { GiveUpButton } from './GiveUpButton';
import { PlacePanel } from './PlacePanel';
import { PricePanel } from './PricePanel';
import { SubmitBar } from './SubmitBar';
import { SubmitWarningSheet } from './SubmitWarningSheet';

const IN_VIEW = Platform.select({ web: { position: 'sticky', top: SPACE.md } as unknown as ViewStyle });

interface Props {
  draftId: string;
  title: string;
  actions?: ReactNode;
  onSubmitted: () => void;
  onDeleted?: () => void;
}

/** What submitting needs comes first, so that a quick seller can stop after the price. */
export function ListingEditor({ draftId, title, actions, onSubmitted, onDeleted }: Props) {
  const editor = useDraftForm(draftId);
  const album = useDraftPhotos(editor);
  const { scroller, content, anchor, reveal } = useFieldAnchors();
  const submission = useSubmission(editor, { onBlocked: reveal, onSubmitted, onDeleted });
  const { isDesktop } = useWidth();
  const panel = { editor, anchor };

  return (
    <ScreenFrame
      title={title}
      actions={actions}
      scrollRef={scroller}
      footer={<SubmitBar submission={submission} isPreparing={album.preparing > 0} />}
    >
      <View ref={content} style={[styles.columns, submission.isSubmitting && styles.frozen]}>
        <Column grow>
          <EditorNotices editor={editor} submission={submission} />
          <View ref={anchor('photos')}>
            <PhotosPanel album={album} error={editor.errorAt('photos')} isStalled={submission.isStalled} />
          </View>
          <BasicsPanel {...panel} />
          <PricePanel {...panel} />
          <DetailsPanel {...panel} />
          <PlacePanel {...panel} />
          {!isDesktop && <CardPreview editor={editor} />}
          {editor.draft && <GiveUpButton submission={submission} />}
        </Column>
        {isDesktop && (
          <View style={[styles.aside, IN_VIEW]}>
            <CardPreview editor={editor} />
          </View>
        )}
      </View>
      {submission.question && <SubmitWarningSheet key={submission.question.title} question={submission.question} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg },
  aside: { width: PREVIEW_WIDTH },
  frozen: { pointerEvents: 'none' },
});
