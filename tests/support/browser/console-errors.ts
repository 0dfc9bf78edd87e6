// Chromium itself logs these lines when the API refuses a request or the network is down.
const EXPECTED_NETWORK_PATTERNS = [
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|CONNECTION_\w+|FAILED)/,
  /^WebSocket connection to .* failed: .*net::ERR_(INTERNET_DISCONNECTED|CONNECTION_\w+)/,
];

/** Collects the console errors and uncaught exceptions of every page in a test. */
export class ConsoleErrorLog {
  private readonly messages = [];
  private readonly allowedPatterns = [];

  constructor(private readonly apiUrl) {}

  observeContext(context) {
    context.on('weberror', (webError) => {
      this.messages.push(webError.error().stack ?? webError.error().message);
    });
    context.on('console', (consoleMessage) => {
      if (consoleMessage.type() !== 'error') return;
      const message = `${consoleMessage.text()} (${consoleMessage.location().url})`;
      if (!this.isExpectedNetworkMessage(message)) this.messages.push(message);
    });
  }

  allowPattern(pattern) {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedMessages() {
    return this.messages.filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }

  /** A phone has its assets bundled, so an asset that the preview cannot load offline is expected. */
  private isExpectedNetworkMessage(message) {
    const isExpectedResource =
      message.includes(new URL(this.apiUrl).host) || message.includes('ERR_INTERNET_DISCONNECTED');
    return isExpectedResource && EXPECTED_NETWORK_PATTERNS.some((pattern) => pattern.test(message));
  }
}
