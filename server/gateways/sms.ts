export interface SmsGateway {
  /** Six digits for a person to type back. */
  newCode(): string;
  send(phone: string, text: string): Promise<void>;
}
