import type { DraftFormState } from '../../../hooks/selling/useDraftForm';
import type { Anchor } from '../../../hooks/selling/useFieldAnchors';

export interface PanelProps {
  editor: DraftFormState;
  anchor: Anchor;
}
