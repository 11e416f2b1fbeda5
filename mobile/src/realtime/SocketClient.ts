import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import type { Message, MessageSendFrame, ServerEvent } from '../api/schema';
import { getBackoffDelayMs } from '../lib/backoff';
import { SocketConnection } from './SocketConnection';

export const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface SocketClientOptions {
  apiUrl: string;
  token: string;
  /** Each new connection starts with `session:ready`. Events before it may have been missed. */
  onEvent: (event: ServerEvent) => void;
  onUnauthenticated: () => void;
}

/** Keeps one session's socket connected while the device is online. */
export class SocketClient {
  readonly store = createStore(() => ({ isConnected: false }));

  private connection: SocketConnection | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private subscriptions: (() => void)[] = [];

  constructor(private readonly options: SocketClientOptions) {}

  start(): void {
    this.subscriptions = [
      onlineManager.subscribe(() => this.reconnect()),
      // Timers pause in the background, so the heartbeat says nothing about the old connection.
      focusManager.subscribe((isFocused) => isFocused && this.reconnect()),
    ];
    this.reconnect();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.disconnect();
  }

  /** Resolves with the stored message, or rejects with an `ApiError`. */
  async sendMessage(frame: MessageSendFrame): Promise<Message> {
    const connection = this.getReadyConnection();
    if (!connection) {
      throw new ApiError('no_connection');
    }
    return connection.sendMessage(frame);
  }

  /** Does nothing while disconnected. */
  sendReadReceipt(conversationId: string, sequenceNumber: number): void {
    this.getReadyConnection()?.sendFrame({
      type: 'message:read',
      conversation_id: conversationId,
      sequence_number: sequenceNumber,
    });
  }

  private getReadyConnection(): SocketConnection | undefined {
    return this.store.getState().isConnected ? this.connection : undefined;
  }

  private reconnect(): void {
    this.disconnect();
    if (onlineManager.isOnline()) {
      this.connection = new SocketConnection({
        url: `${this.options.apiUrl.replace(/^http/, 'ws')}/ws`,
        token: this.options.token,
        onEvent: (event) => this.handleEvent(event),
        onFailure: (closeCode) => this.handleFailure(closeCode),
      });
    }
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.connection?.close();
    this.connection = undefined;
    this.store.setState({ isConnected: false });
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'session:ready') {
      this.failureCount = 0;
      this.store.setState({ isConnected: true });
    }
    this.options.onEvent(event);
  }

  private handleFailure(closeCode: number | undefined): void {
    const wasConnected = this.store.getState().isConnected;
    this.disconnect();
    // Only a refused handshake ends the session. An open socket is also closed by this device's own
    // account deletion, whose response must still be received.
    if (closeCode === UNAUTHENTICATED_CLOSE_CODE && !wasConnected) {
      this.stop();
      this.options.onUnauthenticated();
      return;
    }
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.reconnect(), getBackoffDelayMs(this.failureCount));
  }
}
