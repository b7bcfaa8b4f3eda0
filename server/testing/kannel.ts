import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { documented, eventually, freePort } from './commandLine';
import { caller, newPhone } from './people';

const FAKESMSC = '/usr/lib/kannel/test/fakesmsc';

export const canServe = Boolean(process.env.TEST_DATABASE_URL) && existsSync(FAKESMSC);

/** Debian's Kannel with the documented configuration, and its `fakesmsc` in the place of a mobile network. */
export async function startKannel(shop) {
  const [admin, box, sendsms, smsc] = await Promise.all([freePort(), freePort(), freePort(), freePort()]);
  const config = path.join(shop.folder, `kannel-${admin}.conf`);
  const manual = await documented('ini', { 13000: admin, 13001: box, 13013: sendsms, KANNEL_PASSWORD: 'kannel-password' });
  const fakeLink = `group = smsc\nsmsc = fake\nport = ${smsc}\nour-host = 127.0.0.1\nconnect-allow-ip = 127.0.0.1\n`;
  await writeFile(config, `${manual}\n${fakeLink}`);

  const bearerbox = shop.launch('/usr/sbin/bearerbox', [config]);
  await bearerbox.printed(/Start-up done/);
  await shop.launch('/usr/sbin/smsbox', [config]).printed(/Connected to bearerbox/);
  const network = shop.launch(FAKESMSC, ['-H', '127.0.0.1', '-r', String(smsc), '-m', '0', '1 2 text unused']);
  await bearerbox.printed(/Fakesmsc client connected/);

  const textsTo = phone =>
    [...network.output().matchAll(/Got message \d+: <\S+ (\S+) text (.*)>/g)].filter(([, to]) => to === phone).map(match => match[2]);

  /** The first text that `phone` receives once `ask` has run. */
  async function textAfter(phone, ask) {
    const before = textsTo(phone).length;
    await ask();
    return eventually(() => textsTo(phone)[before], 'a text');
  }

  async function signIn(url, phone = newPhone()) {
    const code = (await textAfter(phone, () => caller(url).post('/auth/otp/request', { phone }))).slice(0, 6);
    const { accessToken, refreshToken, user } = await caller(url).post('/auth/otp/verify', { phone, code });
    return { ...caller(url, accessToken), accessToken, refreshToken, code, phone, id: user.id };
  }

  async function loseNetwork() {
    await network.stop('SIGKILL');
    await bearerbox.printed(/fakesmsc client disconnected|IO error to fakesmsc|EOF from fakesmsc/i);
  }
  return { KANNEL_URL: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms`, textsTo, textAfter, signIn, loseNetwork };
}
