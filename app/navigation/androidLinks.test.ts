import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { listingPath, shopPath } from '@marketplace/contract/references';

// Expo's own loader reads the configuration, as a build would.
const PRINT_FILTERS = "JSON.stringify(require('expo/config').getConfig('.', { skipPlugins: true }).exp.android.intentFilters)";

test('on Android the app claims the pages that it can draw, and not the redirects under them', () => {
  const env = { ...process.env, EXPO_PUBLIC_SERVER_URL: 'https://market.example' };
  const filters = JSON.parse(
    execFileSync(process.execPath, ['-p', PRINT_FILTERS], { cwd: path.join(__dirname, '..'), env, encoding: 'utf8' })
  );
  // In a pathPattern, "." and ".*" mean what they do in a regular expression, and the whole path must match.
  const patterns = filters.find(({ autoVerify }) => autoVerify).data.map(({ pathPattern }) => new RegExp(`^${pathPattern}$`));
  const pages = [listingPath('K7M2QX9B'), shopPath('fyqh7w8yz0cr')];
  const drawn = [...pages, ...pages.map(page => `${page}/report`), '/s/chez-mado', '/browse', '/browse/wax'];
  const served = pages.flatMap(page => ['call', 'whatsapp', 'status.jpg', 'poster.jpg'].map(end => `${page}/${end}`));
  expect([...drawn, ...served].filter(address => patterns.some(pattern => pattern.test(address)))).toEqual(drawn);
});
