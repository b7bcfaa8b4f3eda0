import axios, { isAxiosError } from 'axios';
import type { Session } from '../accounts/session';

/** A photo that was taken down, as a `data:` address. An image sends no token, and this way no copy is left on the device. */
export async function fetchRestrictedPhoto(session: Session, url: string): Promise<string> {
  const ask = (token: string | undefined) =>
    axios.get<ArrayBuffer>(url, { responseType: 'arraybuffer', headers: { Authorization: token && `Bearer ${token}` } });
  const token = await session.accessToken();
  const { data, headers } = await ask(token).catch(async (error: unknown) => {
    if (!isAxiosError(error) || error.status !== 401) throw error;
    return ask(await session.accessToken(token));
  });
  const binary = Array.from(new Uint8Array(data), byte => String.fromCharCode(byte)).join('');
  return `data:${headers['content-type']};base64,${btoa(binary)}`;
}
