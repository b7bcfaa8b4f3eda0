import { mdiBottleTonic, mdiCellphone, mdiShoeSneaker, mdiSofa, mdiTshirtCrew } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Row } from '../../../components/ui/Layout';
import { SPACE } from '../../../utils/theme';

/** A glimpse of what is sold here, above the first thing a new person reads. */
export function CategoryBand() {
  return (
    <Row justify="space-between" gap="none" style={styles.band}>
      <IconDisc icon={mdiBottleTonic} tone="danger" size={48} />
      <IconDisc icon={mdiTshirtCrew} tone="deal" size={60} />
      <IconDisc icon={mdiCellphone} tone="info" size={76} />
      <IconDisc icon={mdiShoeSneaker} tone="success" size={60} />
      <IconDisc icon={mdiSofa} tone="warning" size={48} />
    </Row>
  );
}

const styles = StyleSheet.create({
  band: { width: '100%', maxWidth: 360, alignSelf: 'center', overflow: 'hidden', paddingVertical: SPACE.md },
});
