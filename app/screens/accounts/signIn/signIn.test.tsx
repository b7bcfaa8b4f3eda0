import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp } from '../../../testing/openApp';
import { serverForApp } from '../../../testing/serverForApp';

const market = serverForApp();

test('an app that was ended while the SMS was being read opens at the code, and takes it pasted', async () => {
  const person = await market.buyer();
  const before = await openApp({ firstLaunch: true });
  fireEvent.changeText(await screen.findByPlaceholderText('081 234 5678'), person.phone);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText('Enter the code');
  before.close();

  const { session } = await openApp();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');
  await waitFor(() => expect(session.store.getState().user?.id).toBe(person.id));
});
