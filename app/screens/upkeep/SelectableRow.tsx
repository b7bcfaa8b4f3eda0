import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';
import { memo } from 'react';
import { Icon } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Layout';
import { Touchable } from '../../components/ui/Touchable';
import type { OwnListingEntry } from '../../hooks/listings/selling/useMyListingsScreen';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SHADOW } from '../../utils/theme';
import { OwnListingSummary } from '../listings/selling/OwnListingSummary';

interface Props {
  entry: OwnListingEntry;
  checked: boolean;
  onToggle: (listingId: string) => void;
}

export const SelectableRow = memo(function SelectableRow({ entry, checked, onToggle }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { listingId = '' } = entry;
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={entry.title || t('selling.mine.untitled')}
      disabled={!listingId}
      onPress={() => onToggle(listingId)}
      style={[styles.row, checked && styles.checked]}
    >
      <Icon path={checked ? mdiCheckboxMarked : mdiCheckboxBlankOutline} colour={checked ? 'primary' : 'outline'} />
      <Column grow>
        <OwnListingSummary entry={entry} brief />
      </Column>
    </Touchable>
  );
});

const useStyles = themedStyles(colours => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colours.surface,
    backgroundColor: colours.surface,
    boxShadow: SHADOW.panel,
  },
  checked: { borderColor: colours.primary },
}));
