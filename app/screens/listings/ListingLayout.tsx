import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { themedStyles } from '../../hooks/useTheme';
import { useWidth } from '../../hooks/useWidth';
import { useStageSize } from './PhotoStage';

type Props = Partial<Record<'photos' | 'offer' | 'seller' | 'details' | 'related', ReactNode>>;

/** One column on a phone. On a desktop the offer and the seller sit beside the photos. */
export function ListingLayout({ photos, offer, seller, details, related }: Props) {
  const styles = useStyles();
  const { isDesktop } = useWidth();
  const stageWidth = { width: useStageSize().width };

  if (isDesktop) {
    return (
      <Column padding="md">
        <Row gap="lg" align="flex-start">
          <Column style={stageWidth}>
            {photos}
            {details}
          </Column>
          <Column grow>
            <Panel>{offer}</Panel>
            {seller}
          </Column>
        </Row>
        {related}
      </Column>
    );
  }
  return (
    <View>
      {photos}
      <Column padding="md" style={styles.offer}>
        {offer}
      </Column>
      <Column gap="sm" padding="md">
        {seller}
        {details}
        {related}
      </Column>
    </View>
  );
}

const useStyles = themedStyles(colours => ({ offer: { backgroundColor: colours.surface } }));
