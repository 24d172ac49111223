export type CodeChannel = 'email' | 'phone';

export interface CodeRecipient {
  channel: CodeChannel;
  /** An email address, or a phone number as the user typed it. */
  address: string;
}

export interface SentCode extends CodeRecipient {
  /** When the server accepts the next request, in epoch milliseconds on the phone's clock. */
  resendTime: number;
}
