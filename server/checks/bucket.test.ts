import { spawnSync } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Client } from 'minio';
import { photoFile } from '../media/photoFiles';
import { eventually, freePort, workshop } from '../testing/commandLine';
import { caller } from '../testing/people';
import { signInDirectly } from '../testing/signInDirectly';

const canRun = Boolean(process.env.TEST_DATABASE_URL) && !spawnSync('weed', ['version']).error;
if (process.env.TEST_DATABASE_URL && !canRun) process.stderr.write('Skipping the S3 tests: SeaweedFS (`weed`) is not installed.\n');

jest.setTimeout(240_000);

(canRun ? describe : describe.skip)('photos on a real S3 store', () => {
  const keys = { accessKey: 'marketplace', secretKey: 'a secret key' };
  let shop, port, client, store, settings, photo, accessToken, bytes;

  async function newBucket(name) {
    await eventually(
      () =>
        client.makeBucket(name).then(
          () => true,
          () => false
        ),
      'SeaweedFS'
    );
    return { S3_URL: `http://127.0.0.1:${port}/${name}`, S3_ACCESS_KEY: keys.accessKey, S3_SECRET_KEY: keys.secretKey };
  }
  async function photoAt({ url }, { key }) {
    const response = await fetch(`${url}/media/${key}/full`);
    return response.ok ? Buffer.from(await response.arrayBuffer()).toString('base64') : response.status;
  }
  const refusal = text => ({ code: 1, output: expect.stringContaining(text) });

  beforeAll(async () => {
    shop = workshop();
    const [folder, config] = ['weed', 's3.json'].map(name => path.join(shop.folder, name));
    const identities = [
      { name: 'marketplace', credentials: [keys], actions: ['Admin', 'Read', 'List', 'Write'] },
      { name: 'anonymous', actions: ['Read:open'] },
    ];
    await Promise.all([mkdir(folder), writeFile(config, JSON.stringify({ identities }))]);
    port = await freePort();
    const ports = [];
    for (const name of ['master.port', 'volume.port', 'filer.port'].flatMap(name => [name, `${name}.grpc`]).concat('s3.port.grpc'))
      ports.push(`-${name}=${await freePort()}`);
    const local = ['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-s3.port.iceberg=0', '-master.peers=none'];
    const small = ['-master.volumeSizeLimitMB=16', '-volume.max=64', '-volume.minFreeSpace=0'];
    store = shop.launch('weed', [
      'server',
      `-dir=${folder}`,
      '-s3',
      `-s3.port=${port}`,
      `-s3.config=${config}`,
      ...ports,
      ...local,
      ...small,
    ]);
    client = new Client({ ...keys, endPoint: '127.0.0.1', port, useSSL: false, region: 'us-east-1' });

    settings = await shop.serveSettings();
    const onFolder = await shop.serve(settings);
    const person = await signInDirectly(onFolder.url, settings);
    [photo, accessToken] = [await person.upload(), person.accessToken];
    bytes = await photoAt(onFolder, photo);
    await onFolder.stop();
    Object.assign(settings, await newBucket('photos'));
  });
  afterAll(() => shop.clear());

  test('serve refuses a wrong key, a missing or open bucket, and one that lacks its photos', async () => {
    const serveWith = changes => shop.run(['serve'], { ...settings, ...changes });
    const wrongKey = await serveWith({ S3_SECRET_KEY: 'mistyped-secret' });
    expect(wrongKey).toEqual(refusal('S3_URL cannot be written to'));
    expect(wrongKey.output).not.toContain('mistyped-secret');
    expect(await serveWith({ S3_URL: `http://127.0.0.1:${port}` })).toEqual(refusal('S3_URL must be'));
    expect(await serveWith(await newBucket('open'))).toEqual(refusal('can be read without a key'));
    expect(await serveWith({})).toEqual(refusal("holds none of this database's photos"));
    await client.putObject('photos', 'copy-unfinished', 'move-photos');
    expect(await serveWith({})).toEqual(refusal('only some of the photos'));
  });

  test('after move-photos, two servers that share no folder serve each other’s photos', async () => {
    expect(await shop.run(['move-photos'], settings)).toEqual({ code: 0, output: expect.stringContaining('photo files: 4 of 4') });
    await client.putObject('photos', photoFile(photo.key, 'full'), 'caught half written');
    expect(await shop.run(['move-photos'], settings)).toEqual({ code: 0, output: expect.stringContaining('photo files: 1 of 1') });
    expect(await shop.run(['move-photos'], settings)).toEqual({ code: 0, output: expect.not.stringContaining('photo files') });
    await rm(settings.MEDIA_DIR, { recursive: true });
    delete settings.MEDIA_DIR;

    const [first, second] = await Promise.all([shop.serve(settings), shop.serve(settings)]);
    expect(await photoAt(second, photo)).toBe(bytes);
    const added = await caller(first.url, accessToken).upload();
    expect(await photoAt(second, added)).toMatch(/^UklGR/);
    await Promise.all([first.stop(), second.stop()]);
  });

  test('its backup restores into a folder or a bucket, never over photos, and a store that is down gives 503', async () => {
    expect(await shop.run(['backup', 'whole.tar'], settings)).toMatchObject({ code: 0 });
    const onFolder = await shop.serveSettings();
    expect(await shop.run(['restore', 'whole.tar'], { ...settings, ...onFolder })).toEqual(refusal('is not empty'));
    let server;
    for (const copy of [onFolder, { ...(await shop.serveSettings()), ...(await newBucket('restored')) }]) {
      expect(await shop.run(['restore', 'whole.tar'], copy)).toMatchObject({ code: 0 });
      server = await shop.serve(copy);
      expect(await photoAt(server, photo)).toBe(bytes);
    }
    await store.stop('SIGKILL');
    expect([await photoAt(server, photo), (await fetch(`${server.url}/health`)).status]).toEqual([503, 503]);
    expect((await fetch(`${server.url}/feed`)).status).toBe(200);
  });
});
