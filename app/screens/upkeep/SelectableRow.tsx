import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';
import { Icon } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Layout';
import { Touchable } from '../../components/ui/Touchable';
import type { OwnListingEntry } from '../../hooks/listings/selling/useMyListingsScreen';
import type { Selection } from '../../hooks/upkeep/useSelection';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SHADOW } from '../../utils/theme';
import { OwnListingSummary } from '../listings/selling/OwnListingSummary';

export function SelectableRow({ entry, selection }: { entry: OwnListingEntry; selection: Selection }) {
  const styles = useStyles();
  const { t } = useWords();
  const { listingId = '' } = entry;
  const checked = selection.ids.includes(listingId);
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={entry.title || t('selling.mine.untitled')}
      disabled={!listingId}
      onPress={() => selection.toggle(listingId)}
      style={[styles.row, checked && styles.checked]}
    >
      <Icon path={checked ? mdiCheckboxMarked : mdiCheckboxBlankOutline} colour={checked ? 'primary' : 'outline'} />
      <Column grow>
        <OwnListingSummary entry={entry} brief />
      </Column>
    </Touchable>
  );
}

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
