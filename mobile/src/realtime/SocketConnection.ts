import { ApiError, createProblemError } from '../api/ApiError';
import type { ClientFrame, Message, MessageSendFrame, ServerEvent } from '../api/schema';

export const HEARTBEAT_INTERVAL_MS = 25_000;
/** Applies to the handshake, to a ping and to a message's acknowledgement. */
export const REPLY_TIMEOUT_MS = 15_000;

interface SocketConnectionOptions {
  url: string;
  token: string;
  onEvent: (event: ServerEvent) => void;
  /** Called at most once, and not after `close`. A timeout has no close code. */
  onFailure: (closeCode?: number) => void;
}

interface PendingSend {
  resolve: (message: Message) => void;
  reject: (error: ApiError) => void;
}

/** One WebSocket. It detects a half-open connection, which the platform does not. */
export class SocketConnection {
  private readonly webSocket: WebSocket;
  private readonly pendingSendsById = new Map<string | undefined, PendingSend>();
  /** Either the delay before the next ping, or the deadline of the handshake or of a ping. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SocketConnectionOptions) {
    this.webSocket = new WebSocket(options.url);
    this.webSocket.onopen = () =>
      this.sendFrame({ type: 'session:authenticate', token: options.token });
    this.webSocket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data) as ServerEvent);
    this.webSocket.onclose = ({ code }) => this.reportFailure(code);
    this.timer = this.startReplyTimer();
  }

  close(): void {
    clearTimeout(this.timer);
    this.webSocket.onopen = null;
    this.webSocket.onmessage = null;
    this.webSocket.onclose = null;
    this.webSocket.close();
    this.pendingSendsById.forEach(({ reject }) => reject(new ApiError('no_connection')));
  }

  sendFrame(frame: ClientFrame): void {
    this.webSocket.send(JSON.stringify(frame));
  }

  /** Resolves with the stored message, or rejects with an `ApiError`. */
  async sendMessage(frame: MessageSendFrame): Promise<Message> {
    const replyTimer = this.startReplyTimer();
    try {
      return await new Promise((resolve, reject) => {
        this.pendingSendsById.set(frame.id, { resolve, reject });
        this.sendFrame(frame);
      });
    } finally {
      clearTimeout(replyTimer);
      this.pendingSendsById.delete(frame.id);
    }
  }

  private handleEvent(event: ServerEvent): void {
    this.schedulePing();
    if (event.type === 'message:ack') {
      this.pendingSendsById.get(event.message.id)?.resolve(event.message);
    } else if (event.type === 'error') {
      this.pendingSendsById.get(event.message_id)?.reject(createProblemError(event.problem));
    } else {
      this.options.onEvent(event);
    }
  }

  private schedulePing(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timer = this.startReplyTimer();
      this.sendFrame({ type: 'ping' });
    }, HEARTBEAT_INTERVAL_MS);
  }

  private startReplyTimer(): ReturnType<typeof setTimeout> {
    return setTimeout(() => this.reportFailure(), REPLY_TIMEOUT_MS);
  }

  private reportFailure(closeCode?: number): void {
    this.close();
    this.options.onFailure(closeCode);
  }
}
