export { ledgerFile } from './ledgerFile';
export { pictures } from './pictures';
export { site } from './site';
export { sms } from './sms';
