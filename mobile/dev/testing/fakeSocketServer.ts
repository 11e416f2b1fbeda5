import type { ClientFrame, MessageSendFrame, ServerEvent } from '../../src/api/schema';

/** The part of WebSocket that the app uses. Like a real one, it never calls back synchronously. */
class FakeWebSocket {
  static server: FakeSocketServer | undefined;

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  private readonly server = FakeWebSocket.server;

  constructor() {
    void Promise.resolve().then(() => this.server?.acceptSocket(this));
  }

  send(data: string): void {
    void Promise.resolve().then(() => this.server?.handleFrame(JSON.parse(data) as ClientFrame));
  }

  close(): void {}
}

/** The server's end of the app's latest socket. It answers the handshake and pings. */
export class FakeSocketServer {
  /** When false, frames are recorded but not answered, as on a half-open connection. */
  isResponsive = true;
  /** When set, each handshake is refused with this close code. */
  refusalCode: number | undefined;
  /** Returns the reply to a `message:send`, or undefined to lose the reply. */
  answerMessage: (frame: MessageSendFrame) => ServerEvent | undefined = () => undefined;
  connectionCount = 0;

  private readonly frames: ClientFrame[] = [];
  private socket: FakeWebSocket | undefined;

  listFrames<Type extends ClientFrame['type']>(type: Type): Extract<ClientFrame, { type: Type }>[] {
    return this.frames.filter(
      (frame): frame is Extract<ClientFrame, { type: Type }> => frame.type === type,
    );
  }

  sendEvent(event: ServerEvent): void {
    this.socket?.onmessage?.({ data: JSON.stringify(event) });
  }

  /** The default code is that of a lost connection. */
  closeSocket(code = 1006): void {
    this.socket?.onclose?.({ code });
  }

  acceptSocket(socket: FakeWebSocket): void {
    this.connectionCount += 1;
    this.socket = socket;
    socket.onopen?.();
  }

  handleFrame(frame: ClientFrame): void {
    this.frames.push(frame);
    if (this.refusalCode) {
      this.closeSocket(this.refusalCode);
      return;
    }
    const reply = this.isResponsive && this.buildReply(frame);
    if (reply) {
      this.sendEvent(reply);
    }
  }

  private buildReply(frame: ClientFrame): ServerEvent | undefined {
    switch (frame.type) {
      case 'session:authenticate':
        return { type: 'session:ready' };
      case 'ping':
        return { type: 'pong' };
      case 'message:send':
        return this.answerMessage(frame);
      case 'message:read':
        return undefined;
    }
  }
}

/** Replaces the global `WebSocket` with one that never connects. */
export function resetWebSocket(): void {
  FakeWebSocket.server = undefined;
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}

/** Connects each new `WebSocket` to a new server, until the test ends. */
export function startFakeSocketServer(): FakeSocketServer {
  FakeWebSocket.server = new FakeSocketServer();
  return FakeWebSocket.server;
}
