export { site } from './site';
export { sms } from './sms';
