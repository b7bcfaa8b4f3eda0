import type { CategoryId } from './table';
import { mdiCellphone, mdiLaptop, mdiScent, mdiShoeSneaker, mdiSofaOutline, mdiTextureBox, mdiTshirtCrewOutline } from '@mdi/js';

export const CATEGORY_ICONS: Record<CategoryId, string> = {
  fashion: mdiTshirtCrewOutline,
  wax: mdiTextureBox,
  shoes: mdiShoeSneaker,
  phones: mdiCellphone,
  computers: mdiLaptop,
  perfume: mdiScent,
  home: mdiSofaOutline,
};
