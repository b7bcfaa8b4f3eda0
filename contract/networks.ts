const PREFIXES = {
  Vodacom: ['81', '82', '83', '86'],
  Orange: ['80', '84', '85', '89'],
  Airtel: ['96', '97', '98', '99'],
  Africell: ['90', '91'],
};

export type Network = keyof typeof PREFIXES;

/** The mobile network of a Congolese number in E.164. Calls within one network cost less. */
export const networkOf = (e164: string): Network | null =>
  (Object.keys(PREFIXES) as Network[]).find(network => PREFIXES[network].some(prefix => e164.startsWith(`+243${prefix}`))) ?? null;
