import { PRODUCT_NAME } from '@marketplace/contract/language';
import { NotFoundState } from '../components/ui/ErrorState';
import { ScreenFrame } from '../components/ui/ScreenFrame';

export function NotFoundScreen() {
  return (
    <ScreenFrame title={PRODUCT_NAME}>
      <NotFoundState />
    </ScreenFrame>
  );
}
