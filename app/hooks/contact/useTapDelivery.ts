import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { sendTaps } from '../../services/contact/taps';
import { useOnline } from '../useOnline';

/** Sends the taps made without data, at launch and whenever the network returns. */
export function useTapDelivery(): void {
  const { api } = useServices();
  const online = useOnline();
  useEffect(() => {
    if (online) void sendTaps(api);
  }, [api, online]);
}
