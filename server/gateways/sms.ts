/** The gateway certainly did not take the text, so it cost nothing. After any other failure the text may still arrive. */
export class TextNotTaken extends Error {}

export interface SmsGateway {
  /** Six digits for a person to type back. */
  newCode(): string;
  send(phone: string, text: string): Promise<void>;
  /** What the operator is willing to pay for. Absent where texts cost nothing. */
  budget?: { callingCodes: string[]; textsPerDay: number };
}
