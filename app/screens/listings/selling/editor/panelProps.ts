import type { DraftFormState } from '../../../../hooks/listings/selling/useDraftForm';
import type { Anchor } from '../../../../hooks/listings/selling/useFieldAnchors';

export interface PanelProps {
  editor: DraftFormState;
  anchor: Anchor;
}
