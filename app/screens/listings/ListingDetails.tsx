import type { Listing } from '@marketplace/contract/api/listings';
import { detailRows } from '@marketplace/contract/listings/detailRows';
import { View } from 'react-native';
import { ColourSwatch } from '../../components/listing/ColourSwatch';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../utils/theme';

export function ListingDetails({ listing }: { listing: Listing }) {
  const styles = useStyles();
  const { t, language } = useWords();
  const { description } = listing;
  const rows = detailRows(listing, language, { views: listing.views });

  return (
    <>
      {description !== '' && (
        <Panel title={t('listings.description')} gap="sm">
          <AppText selectable>{description}</AppText>
        </Panel>
      )}
      <Panel title={t('listings.details')} gap="sm">
        <View role="table" aria-label={t('listings.details')}>
          {rows.map(row => (
            <Row key={row.label} role="row" accessible align="flex-start" style={styles.row}>
              <AppText role="rowheader" variant="small" colour="muted" style={styles.name}>
                {row.label}
              </AppText>
              <Row role="cell" style={styles.value}>
                {row.colour && <ColourSwatch colour={row.colour} />}
                <AppText variant="label" selectable grow>
                  {row.text}
                </AppText>
              </Row>
            </Row>
          ))}
        </View>
      </Panel>
    </>
  );
}

const useStyles = themedStyles(colours => ({
  row: { paddingVertical: SPACE.sm, borderTopWidth: 1, borderTopColor: colours.border },
  name: { flex: 2 },
  value: { flex: 3 },
}));
