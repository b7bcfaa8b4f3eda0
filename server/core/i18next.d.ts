import type * as landing from '@marketplace/contract/locales/en/landing/index';
import type * as server from '@marketplace/contract/locales/en/server/index';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof landing & typeof server };
  }
}
