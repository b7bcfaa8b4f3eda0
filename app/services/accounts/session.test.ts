import { writeFileSync } from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { refreshTokenVault } from '../../repositories/refreshToken';
import { personalValue } from '../../repositories/storedValue';
import { serverForApp } from '../../testing/serverForApp';
import { CallFailure } from '../../utils/failure';
import { httpTransport } from '../api/transport';
import { createAppServices } from '../appServices';

const market = serverForApp();
const draft = personalValue('draft');

/** The app's services on a network that the test can disturb. Every call still goes to the real server. */
async function start() {
  const network = { calls: [], spoiledToken: undefined, aroundRefresh: send => send() };
  const services = createAppServices((call, input, token) => {
    network.calls.push(call);
    const send = () => httpTransport(call, input, token && token === network.spoiledToken ? 'expired' : token);
    return call === 'POST /auth/refresh' ? network.aroundRefresh(send) : send();
  });
  await services.session.restore();
  const signIn = async ({ phone }) => {
    await market.guest.post('/auth/otp/request', { phone });
    await services.session.signIn(phone, '123456');
  };
  const refreshCount = () => network.calls.filter(call => call === 'POST /auth/refresh').length;
  return { ...services, network, signIn, refreshCount, state: services.session.store.getState };
}

async function restartedAs(person) {
  await (await start()).signIn(person);
  return start();
}

test('calls that get 401 together share one refresh', async () => {
  const person = await market.buyer();
  const app = await start();
  await app.signIn(person);
  app.network.spoiledToken = await app.session.accessToken();
  app.network.aroundRefresh = send => send().finally(() => (app.network.spoiledToken = undefined));

  const users = await Promise.all([1, 2, 3, 4].map(() => app.api.call('GET /me')));
  expect(users.map(user => user.id)).toEqual(Array(4).fill(person.id));
  expect(app.refreshCount()).toBe(1);
});

test.each([
  ['whose reply was lost', send => send().then(() => Promise.reject(new CallFailure('timeout')))],
  ['that never reached the server', () => Promise.reject(new CallFailure('network'))],
  ['that met a server fault', () => Promise.reject(new CallFailure('server_fault', 500))],
])('a refresh %s signs nobody out', async (_, disturb) => {
  const person = await market.buyer();
  const app = await restartedAs(person);
  app.network.aroundRefresh = disturb;
  await expect(app.api.call('GET /me')).rejects.toMatchObject({ isPassing: true });
  expect(app.state().user.id).toBe(person.id);

  app.network.aroundRefresh = send => send();
  expect((await app.api.call('GET /me')).id).toBe(person.id);
});

test('a returning person is signed in before any call, and a guest never refreshes', async () => {
  const guest = await start();
  await expect(guest.api.call('GET /me')).rejects.toMatchObject({ code: 'signed_out' });
  expect(guest.refreshCount()).toBe(0);

  const app = await restartedAs(await market.buyer({ name: 'De retour' }));
  expect(app.state().user.name).toBe('De retour');
  expect(app.network.calls).toEqual([]);
});

test('a refused refresh ends the session but keeps the drafts, until someone else signs in', async () => {
  const person = await market.buyer();
  const app = await restartedAs(person);
  await draft.write('half written');
  await market.guest.post('/auth/sign-out', { refreshToken: await refreshTokenVault.read() });

  expect(await app.api.call('GET /info')).toMatchObject({ demo: true });
  expect(app.state()).toEqual({ user: null, ended: 'expired' });

  await app.signIn(person);
  expect(await draft.read()).toBe('half written');
  await app.signIn(await market.buyer());
  expect(await draft.read()).toBeNull();
});

test('signing out erases the person’s data and ends the session on the server', async () => {
  const app = await restartedAs(await market.buyer());
  const refreshToken = await refreshTokenVault.read();
  await draft.write('half written');
  new Directory(Paths.cache, 'ImagePicker').create();
  for (const name of ['ImagePicker/copy.jpeg', 'retouched-photo']) writeFileSync(new URL(new File(Paths.cache, name).uri), 'photo');
  await app.session.signOut();

  expect(Paths.cache.list()).toEqual([]);
  expect([await draft.read(), await refreshTokenVault.read(), (await start()).state().user]).toEqual([null, undefined, null]);
  expect((await market.guest.send('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
});

test('a device erases its data when it finds that the account was deleted elsewhere', async () => {
  const person = await market.buyer();
  const app = await restartedAs(person);
  await draft.write('half written');
  await person.delete('/me');

  await expect(app.api.call('GET /me')).rejects.toMatchObject({ code: 'signed_out' });
  expect([app.state(), await draft.read(), await refreshTokenVault.read()]).toEqual([{ user: null, ended: 'deleted' }, null, undefined]);
});

test('so does one whose session had already expired, at its next start', async () => {
  const person = await market.buyer();
  const app = await restartedAs(person);
  await draft.write('half written');
  await market.guest.post('/auth/sign-out', { refreshToken: await refreshTokenVault.read() });
  await app.api.call('GET /info');
  await person.delete('/me');

  await start();
  await waitFor(async () => expect(await draft.read()).toBeNull());
});

test('a refresh that a sign-out overtakes does not sign the person in again', async () => {
  const app = await restartedAs(await market.buyer());
  app.network.aroundRefresh = send => send().finally(() => app.session.signOut());
  await expect(app.api.call('GET /me')).rejects.toMatchObject({ code: 'signed_out' });
  expect([app.state().user, await refreshTokenVault.read()]).toEqual([null, undefined]);
});

describe('a failing keystore', () => {
  const fault = new Error('Could not decrypt the value');
  afterEach(() => jest.restoreAllMocks());

  test('signs nobody out if it recovers', async () => {
    const person = await market.buyer();
    const app = await restartedAs(person);
    jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValueOnce(fault);
    expect((await app.api.call('GET /me')).id).toBe(person.id);
  });

  test('still lets its owner browse, sign in again with their drafts, and sign out', async () => {
    const person = await market.buyer();
    const app = await restartedAs(person);
    await draft.write('half written');
    for (const name of ['getItemAsync', 'setItemAsync', 'deleteItemAsync']) jest.spyOn(SecureStore, name).mockRejectedValue(fault);

    expect(await app.api.call('GET /feed')).toMatchObject({ items: [] });
    expect(app.state()).toEqual({ user: null, ended: 'expired' });
    await app.signIn(person);
    await app.session.accessToken(await app.session.accessToken());
    expect([app.state().user.id, await draft.read()]).toEqual([person.id, 'half written']);

    await app.session.signOut();
    expect([app.state().user, await draft.read()]).toEqual([null, null]);
  });
});
