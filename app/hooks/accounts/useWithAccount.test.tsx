import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newPhone } from '../../../server/testing/people';
import { Button } from '../../components/ui/Button';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { STACK_ROUTES } from '../../navigation/routeLists';
import { openApp } from '../../testing/openApp';
import { serverForApp } from '../../testing/serverForApp';
import { useWithAccount } from './useWithAccount';

const market = serverForApp();
const action = jest.fn();
afterEach(() => action.mockClear());

function ScreenWithAction() {
  const withAccount = useWithAccount();
  return (
    <ScreenFrame title="Action">
      <Button label="Act" onPress={() => withAccount(action)} />
    </ScreenFrame>
  );
}
// It takes the place of a screen that guests may open.
STACK_ROUTES.find(({ path }) => path === 'my/contacted').screen = ScreenWithAction;

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function signIn(phone) {
  await type('Phone number', phone);
  await press('Send code');
  await type('6-digit code', '123456');
}

test('a guest’s action waits for sign-in and the profile, then runs once, back on its screen', async () => {
  await openApp({ path: '/my/contacted' });
  await press('Act');
  await signIn(newPhone());
  await type('Display name', 'Client test');
  await press(/^City/);
  await press(/^Goma/, 'radio');
  expect(action).not.toHaveBeenCalled();
  await press('Continue');

  expect(await screen.findByRole('button', { name: 'Act' })).toBeOnTheScreen();
  expect(action.mock.calls).toEqual([[expect.objectContaining({ name: 'Client test' })]]);
});

test('an action is forgotten when the guest turns back', async () => {
  const { phone } = await market.buyer();
  await openApp({ path: '/my/contacted' });
  await press('Act');
  await press('Browse first');
  await press('Back');
  await press('Account', 'tab');
  await press('Sign in');
  await signIn(phone);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Edit profile' })).toBeOnTheScreen());
  expect(action).not.toHaveBeenCalled();
});
