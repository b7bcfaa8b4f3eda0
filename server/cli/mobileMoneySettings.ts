import { CURRENCY_IDS } from '@marketplace/contract/money';
import type { Operator } from '@marketplace/contract/orders/payMethods';
import { z } from 'zod';
import { airtelGateway, type AirtelAccount } from '../gateways/mobileMoney/airtel';
import type { MobileMoneyGateways } from '../gateways/mobileMoney/gateway';
import { mpesaGateway, type MpesaAccount } from '../gateways/mobileMoney/mpesa';
import { ORANGE_SERVICES, orangeGateway, type OrangeAccount } from '../gateways/mobileMoney/orange';
import { readPublicKey } from '../gateways/mobileMoney/wireFormats';
import { isSecure, list } from './settingFields';
import { readSettings } from './settings';

/** No operator's address is built in: the server calls only what its settings name. */
const address = (path: RegExp) =>
  z
    .url({ protocol: /^https?$/ })
    .transform(text => new URL(text.replace(/\/+$/, '')))
    .refine(url => isSecure(url) && url.href === url.origin + url.pathname && path.test(url.pathname))
    .transform(url => url.href.replace(/\/$/, ''));

const currencies = list
  .transform(codes => codes.map(code => code.toUpperCase()))
  .pipe(z.array(z.enum(CURRENCY_IDS)).min(1))
  .describe('the currencies of your merchant account: CDF, USD or CDF,USD');

const oneOf = <const Choices extends readonly [string, ...string[]]>(choices: Choices) => z.string().toLowerCase().pipe(z.enum(choices));

const MPESA_SETTINGS = {
  MPESA_URL: address(/\/vodacomDRC$/).describe('the https:// address of the Open API, ending in /vodacomDRC'),
  MPESA_API_KEY: z.string().max(100).describe("the application's API key"),
  MPESA_PUBLIC_KEY: z
    .string()
    .transform(readPublicKey)
    .pipe(z.custom<MpesaAccount['publicKey']>(Boolean))
    .describe("the portal's public key, in base64"),
  MPESA_SHORT_CODE: z
    .string()
    .regex(/^[\dA-Za-z]{4,12}$/)
    .describe("the merchant's short code"),
  MPESA_ORIGIN: z
    .string()
    .regex(/^[!-~]+$/)
    .describe("one of the application's trusted sources, such as this server's IP address"),
  MPESA_CURRENCIES: currencies,
};

const AIRTEL_SETTINGS = {
  AIRTEL_URL: address(/^\/$/).describe("the https:// address of Airtel's API, with no path"),
  AIRTEL_CLIENT_ID: z.string().describe("the application's client id"),
  AIRTEL_CLIENT_SECRET: z.string().describe("the application's client secret"),
  AIRTEL_SIGNING: oneOf(['on', 'off']).default('off').describe('on or off, as message signing is on the portal'),
  AIRTEL_CURRENCIES: currencies,
};

const NUMBER_PREFIXES = { none: '', '0': '0', '243': '243' };

const ORANGE_SETTINGS = {
  ORANGE_URL: address(/\/(cd|sx)$/).describe('the https:// address of the Business API, ending in /cd'),
  ORANGE_CLIENT_ID: z.string().describe("the application's client id"),
  ORANGE_CLIENT_SECRET: z.string().describe("the application's client secret"),
  ORANGE_SERVICE: oneOf(ORANGE_SERVICES).default('debit').describe('debit or withdraw, whichever the contract includes'),
  ORANGE_NUMBER_PREFIX: oneOf(['none', '0', '243']).default('none').describe("what goes before a number's nine digits: none, 0 or 243"),
  ORANGE_CURRENCIES: currencies,
};

/** Apart from Orange's other settings, since Orange tries the callbacks before it gives a subscription. */
const ORANGE_CALLBACK_SETTINGS = {
  ORANGE_CALLBACK_PASSWORD: z.string().min(16).describe('16 or more random characters, such as "openssl rand -hex 16" prints'),
};

export interface MerchantAccounts {
  mpesa?: MpesaAccount;
  airtel?: AirtelAccount;
  orange?: OrangeAccount;
}

/** An operator with none of its settings is left out. With some, it needs them all. */
export function readMobileMoneySettings(env: NodeJS.ProcessEnv) {
  const problems: string[] = [];
  function read<Shape extends Record<string, z.ZodType>>(shape: Shape, isNeeded = false) {
    if (!isNeeded && !Object.keys(shape).some(name => env[name]?.trim())) return undefined;
    const settings = readSettings(shape, env);
    problems.push(...settings.problems);
    return settings.problems.length ? undefined : (settings.values as z.output<z.ZodObject<Shape>>);
  }
  const [mpesa, airtel, orange] = [read(MPESA_SETTINGS), read(AIRTEL_SETTINGS), read(ORANGE_SETTINGS)];
  const orangeCallbackPassword = read(ORANGE_CALLBACK_SETTINGS, Boolean(env.ORANGE_URL?.trim()))?.ORANGE_CALLBACK_PASSWORD;

  const accounts: MerchantAccounts = {
    mpesa: mpesa && {
      url: mpesa.MPESA_URL,
      apiKey: mpesa.MPESA_API_KEY,
      publicKey: mpesa.MPESA_PUBLIC_KEY,
      shortCode: mpesa.MPESA_SHORT_CODE,
      origin: mpesa.MPESA_ORIGIN,
      currencies: mpesa.MPESA_CURRENCIES,
    },
    airtel: airtel && {
      url: airtel.AIRTEL_URL,
      clientId: airtel.AIRTEL_CLIENT_ID,
      clientSecret: airtel.AIRTEL_CLIENT_SECRET,
      signs: airtel.AIRTEL_SIGNING === 'on',
      currencies: airtel.AIRTEL_CURRENCIES,
    },
    orange: orange && {
      url: orange.ORANGE_URL,
      clientId: orange.ORANGE_CLIENT_ID,
      clientSecret: orange.ORANGE_CLIENT_SECRET,
      service: orange.ORANGE_SERVICE,
      numberPrefix: NUMBER_PREFIXES[orange.ORANGE_NUMBER_PREFIX],
      currencies: orange.ORANGE_CURRENCIES,
    },
  };
  return { accounts, orangeCallbackPassword, problems };
}

const SANDBOXES: Record<Operator, RegExp> = { mpesa: /\/sandbox\//, airtel: /\/\/openapiuat\./, orange: /\/sx$/ };

export const isSandbox = (operator: Operator, accounts: MerchantAccounts): boolean =>
  SANDBOXES[operator].test(accounts[operator]?.url ?? '');

export const gatewaysFor = ({ mpesa, airtel, orange }: MerchantAccounts): MobileMoneyGateways => ({
  mpesa: mpesa && mpesaGateway(mpesa),
  airtel: airtel && airtelGateway(airtel),
  orange: orange && orangeGateway(orange),
});
