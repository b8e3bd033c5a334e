const NORMAL_CLOSURE_CODE = 1000;

export class FakeWebSocket {
  readonly url: string;
  /** The messages that the app sent, parsed as JSON. */
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code = NORMAL_CLOSURE_CODE) {
    if (!this.isClosed) {
      this.isClosed = true;
      this.onclose?.({ code });
    }
  }

  open() {
    this.onopen?.();
  }

  receiveMessage(message: unknown) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
