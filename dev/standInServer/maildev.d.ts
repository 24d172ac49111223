// maildev ships no types. These are the options and methods that this project uses.
declare module 'maildev' {
  export default class MailDev {
    constructor(options: {
      ip: string;
      smtp: number;
      web: number;
      silent: boolean;
    });
    listen(callback: (error?: Error) => void): void;
  }
}
