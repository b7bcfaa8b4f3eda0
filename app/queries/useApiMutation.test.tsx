import '../locales';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ServicesContext } from '../contexts/services';
import { useCurrentToast } from '../contexts/toasts';
import { httpTransport } from '../services/api/transport';
import { createAppServices } from '../services/appServices';
import { serverForApp } from '../testing/serverForApp';
import { CallFailure } from '../utils/failure';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { useApiMutation } from './useApiMutation';

const market = serverForApp();

test('a write repeated after a lost reply creates one thing, and its lists are refreshed without a socket', async () => {
  const seller = await market.seller();
  let losesReply = true;
  const services = createAppServices(async (call, input, token) => {
    const reply = await httpTransport(call, input, token);
    if (call === 'POST /listings' && losesReply) throw new CallFailure('timeout');
    return reply;
  });
  services.queryClient.setDefaultOptions({ queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } });
  await market.guest.post('/auth/otp/request', { phone: seller.phone });
  await services.session.signIn(seller.phone, '123456');

  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(() => ({ list: useApiInfiniteQuery('GET /me/listings'), write: useApiMutation('POST /listings') }), {
    wrapper,
  });
  const create = () => act(() => result.current.write.mutateAsync({ body: { title: 'Robe rouge' } }).catch(() => {}));
  await waitFor(() => expect(result.current.list.isSuccess).toBe(true));

  await create();
  expect(useCurrentToast.getState().toast.text).toBe('The network is too slow. Try again.');
  losesReply = false;
  await create();
  await waitFor(() => expect(result.current.list.items).toHaveLength(1));

  await create();
  await waitFor(() => expect(result.current.list.items).toHaveLength(2));
});
