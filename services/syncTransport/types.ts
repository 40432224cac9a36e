export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection attempt fails. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** The network access of cloud sync. */
export interface SyncTransport {
  /** Prefills the sign-in form. Null in a release. */
  defaultServerUrl: string | null;
  /** False in a release, which requires HTTPS. */
  allowsHttp: boolean;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
