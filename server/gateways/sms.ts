/** The gateway certainly did not take the text, so it cost nothing. After any other failure the text may still arrive. */
export class TextNotTaken extends Error {}

export interface SmsGateway {
  /** Digits for a person to type back. */
  newCode(digits: number): string;
  /** A text still waiting after `lifeSeconds` is dropped, not paid for. */
  send(phone: string, text: string, lifeSeconds: number): Promise<void>;
  /** What the operator is willing to pay for. Absent where texts cost nothing. */
  budget?: { callingCodes: string[]; textsPerDay: number; orderTextsPerDay: number };
}
