// Stands in for screens/screenFiles.ts, since Jest has no require.context. It loads every screen at once, so that no test waits for Babel.
const { readdirSync } = require('node:fs');
const path = require('node:path');

const folder = path.join(__dirname, '../screens');
const files = readdirSync(folder, { recursive: true }).filter(file => file.endsWith('Screen.tsx'));
const modules = new Map(files.map(file => [`./${file.replaceAll(path.sep, '/')}`, require(path.join(folder, file))]));

exports.screenFiles = Object.assign(file => modules.get(file), { keys: () => [...modules.keys()] });
