export { ledgerFile } from './ledgerFile';
export { site } from './site';
export { sms } from './sms';
