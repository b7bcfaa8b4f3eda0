import { PRODUCT_NAME } from '@marketplace/contract/language';
import { NotFoundState } from '../components/ErrorState';
import { ScreenFrame } from '../components/ScreenFrame';

export function NotFoundScreen() {
  return (
    <ScreenFrame title={PRODUCT_NAME}>
      <NotFoundState />
    </ScreenFrame>
  );
}
