import { readMobileMoneySettings } from '../../cli/mobileMoneySettings';
import { airtelGateway } from '../../gateways/mobileMoney/airtel';
import { mpesaGateway } from '../../gateways/mobileMoney/mpesa';
import { orangeGateway } from '../../gateways/mobileMoney/orange';
import { simulateAirtel } from './airtel';
import { simulateMpesa } from './mpesa';
import { simulateOrange } from './orange';

export const SIMULATORS = { mpesa: simulateMpesa, airtel: simulateAirtel, orange: simulateOrange };
const GATEWAYS = { mpesa: mpesaGateway, airtel: airtelGateway, orange: orangeGateway };

/** No waits, and time limits that even a busy machine does not reach. */
const TEST_TIMINGS = {
  ...{ activationMs: 0, firstQueryMs: 0, queryEveryMs: 0, renewEveryMs: 600_000 },
  ...{ callTimeoutMs: 50_000, chargeTimeoutMs: 50_000, pinTimeoutMs: 50_000 },
};

/** The real gateway, from the settings that `serve` would read. */
export function gatewayFor(name, settings, timings = {}) {
  const { accounts, problems } = readMobileMoneySettings(settings);
  expect(problems).toEqual([]);
  return GATEWAYS[name](accounts[name], { ...TEST_TIMINGS, ...timings });
}
