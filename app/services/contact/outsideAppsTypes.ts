/** The device's dialer, messengers and share sheet. Each method gives false when the device has no such thing. */
export interface OutsideApps {
  dial(phone: string): Promise<boolean>;
  /** Without WhatsApp it opens the store, and answers once the person is back. */
  whatsapp(phone: string, text: string): Promise<boolean>;
  sms(phone: string, text: string): Promise<boolean>;
  share(content: { title: string; link: string }): Promise<boolean>;
}
