import { randomInt } from 'node:crypto';
import sharp from 'sharp';

/** A different picture each time, unless given the same seed. */
export function testPicture({ seed = randomInt(1, 2 ** 31), width = 320, height = 400 } = {}) {
  let state = seed;
  const pixels = Buffer.from(Array.from({ length: 6 * 6 * 3 }, () => (state = (state * 48271) % 2147483647) % 256));
  return sharp(pixels, { raw: { width: 6, height: 6, channels: 3 } })
    .resize(width, height, { fit: 'fill' })
    .jpeg()
    .toBuffer();
}

// In sequence, since among hundreds of random numbers two are soon the same.
let lastNumber = randomInt(1_000_000, 9_000_000);
export const newPhone = () => `+24382${++lastNumber}`;

/** Calls the API as one person. `send` gives `{ status, body, headers }`; `get`, `post` and the rest give the body and throw on a refusal. */
export function caller(url, token = undefined) {
  async function send(method, path, body = undefined, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const isJsonReply = text && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJsonReply ? JSON.parse(text) : text };
  }
  const succeeding =
    method =>
    async (path, body = undefined, headers = {}) => {
      const reply = await send(method, path, body, headers);
      if (reply.status >= 400) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      return reply.body;
    };
  async function sendPhoto(bytes = undefined, headers = {}) {
    const form = new FormData();
    form.append('file', new Blob([bytes ?? (await testPicture())]), 'photo.jpg');
    return send('POST', '/media', form, headers);
  }
  const upload = async (bytes = undefined) => (await sendPhoto(bytes)).body;
  return {
    send,
    sendPhoto,
    upload,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}

/** Sets scenes on a running demo server, through its public API alone. */
export function peopleAt(url) {
  const guest = caller(url);

  async function signIn(phone = newPhone()) {
    await guest.post('/auth/otp/request', { phone });
    const { accessToken, refreshToken, user } = await guest.post('/auth/otp/verify', { phone, code: '123456' });
    return { ...caller(url, accessToken), accessToken, refreshToken, phone: user.phone, id: user.id };
  }

  async function buyer({ name = 'Acheteur test', city = 'kinshasa', phone = newPhone() } = {}) {
    const person = await signIn(phone);
    await person.patch('/me', { name, city });
    return person;
  }

  async function seller({ name = 'Boutique test', city = 'kinshasa', phone = newPhone(), ...numbers } = {}) {
    const person = await buyer({ name: 'Vendeur test', city, phone });
    const shop = await person.post('/shops', { name, callPhone: person.phone, whatsappPhone: person.phone, ...numbers });
    return { ...person, shop, photo: await person.upload() };
  }

  let moderatorSignIn;
  const moderator = () => (moderatorSignIn ??= signIn('+243810000001'));

  const draft = (owner, fields = {}) =>
    owner.post('/listings', {
      title: 'Robe rouge',
      category: 'fashion',
      priceMinor: 2_500_000,
      currency: 'CDF',
      stock: 1,
      city: 'kinshasa',
      photos: [{ key: owner.photo.key }],
      ...fields,
    });
  const submit = async (owner, fields = {}) => owner.post(`/listings/${(await draft(owner, fields)).id}/submit`);
  const approve = async ({ id, version }) =>
    (await moderator()).post(`/moderation/listings/${id}/decision`, { decision: 'approve', version });
  const publish = async (owner, fields = {}) => approve(await submit(owner, fields));

  return { url, guest, signIn, buyer, seller, moderator, draft, submit, approve, publish };
}
