import type { Currency } from '@marketplace/contract/money';
import { useFrancs } from '../../hooks/useFrancs';
import { AppText } from './AppText';

/** The line under an amount in dollars. */
export function InFrancs({ minor, currency }: { minor: number; currency: Currency }) {
  const text = useFrancs()(minor, currency);
  if (!text) return null;
  return (
    <AppText variant="small" colour="muted">
      {text}
    </AppText>
  );
}
