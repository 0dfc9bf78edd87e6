/** Replaces the global WebSocket. The test plays the server through the returned sockets. */
export function installFakeWebSocket() {
  const sockets = [];

  globalThis.WebSocket = class FakeWebSocket {
    sentMessages = [];
    isClosed = false;

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    send(data) {
      this.sentMessages.push(JSON.parse(data));
    }

    close() {
      this.emitClose(1000);
    }

    emitOpen() {
      this.onopen?.();
    }

    emitMessage(message) {
      this.onmessage?.({ data: JSON.stringify(message) });
    }

    emitClose(code = 1006) {
      if (this.isClosed) return;
      this.isClosed = true;
      this.onclose?.({ code });
    }
  };
  return sockets;
}
