import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';

import { MovableClock } from '../../../server/dev/movable-clock';
import { createEventInput } from '../../../server/tests/support/test-inputs';
import { createApiClient } from './api-client';
import { createProfileBody } from './profile-body';
import { startServerProcess } from './server-process';

/** One test's own server, data directory, SMTP server and clock. */
export class TestServer {
  private readonly clock = new MovableClock();
  readonly url;
  /** Sends requests without a session token. */
  readonly api;

  private constructor(
    private serverProcess,
    readonly dataDirectory,
  ) {
    this.url = `http://127.0.0.1:${serverProcess.port}`;
    this.api = createApiClient(this.url);
  }

  static async start({ hasSampleData }) {
    const dataDirectory = mkdtempSync(path.join(tmpdir(), 'housewarm-server-'));
    if (hasSampleData) {
      cpSync(process.env.HOUSEWARM_TEST_SAMPLE_DIRECTORY, dataDirectory, { recursive: true });
    }
    return new TestServer(
      await startServerProcess({ dataDirectory, hasSampleData }),
      dataDirectory,
    );
  }

  async stop() {
    await this.serverProcess.stop();
    rmSync(this.dataDirectory, { recursive: true, force: true });
  }

  /** Starts a new process with the same port, data and clock. */
  async restart() {
    const { dataDirectory, serverProcess } = this;
    await serverProcess.kill();
    this.serverProcess = await startServerProcess({ dataDirectory, port: serverProcess.port });
    await this.setClock(this.getTime());
  }

  /** Returns the server's time in epoch milliseconds. */
  getTime() {
    return this.clock.now();
  }

  /** Sets the server's clock to an ISO 8601 timestamp or epoch milliseconds, and runs every job. */
  async setClock(time) {
    const epochMs = new Date(time).getTime();
    this.clock.setTime(epochMs);
    await this.api.put('/test/clock', { epochMs });
  }

  advanceClock(durationMs) {
    return this.setClock(this.getTime() + durationMs);
  }

  /** Creates a session for the address, and the account if there is none. */
  async signInAs(email, { isHost = false } = {}) {
    const { userId, token } = await this.api.post('/test/sessions', { email, isHost });
    return { userId, email, token, api: createApiClient(this.url, token) };
  }

  /** Options other than email, isHost and hasProfile are profile fields. */
  async createUser(options = {}) {
    const { email = `${randomUUID()}@example.com`, isHost, hasProfile = true, ...fields } = options;
    const user = await this.signInAs(email, { isHost });
    if (hasProfile) await user.api.put('/me/profile', createProfileBody(this.getTime(), fields));
    return user;
  }

  /** Options other than host, isPublished and startsInMs are event fields. */
  async createEvent(options = {}) {
    const { host: existingHost, isPublished = true, ...fields } = options;
    const host = existingHost ?? (await this.createUser({ firstName: 'Dana', isHost: true }));
    const draft = await host.api.post(
      '/events',
      createEventInput({ clock: { now: () => this.getTime() } }, fields),
    );
    const eventPath = `/events/${draft.id}`;
    const event = isPublished ? await host.api.post(`${eventPath}/publish`) : draft;
    return { ...event, host, path: eventPath };
  }

  /** Creates one user per first name. They RSVP in that order. */
  async createAttendees(event, firstNames) {
    const attendees = [];
    for (const firstName of firstNames) {
      const attendee = await this.createUser({ firstName });
      await attendee.api.post(`${event.path}/rsvp`);
      attendees.push(attendee);
    }
    return attendees;
  }

  /** Returns each ReceivedMail of the address, oldest first. */
  async listMails(email) {
    const mails = await this.api.get('/test/mails');
    return mails.filter((mail) => mail.to === email);
  }

  /** Waits until the address has received a mail whose subject matches, and returns the latest. */
  async waitForMail(email, subjectPattern) {
    const findMail = async () =>
      (await this.listMails(email)).findLast(({ subject }) => subjectPattern.test(subject));
    await expect.poll(findMail, { timeout: 30_000 }).toBeDefined();
    return findMail();
  }

  /** Waits until the address has received a sign-in code, and returns the latest. */
  async readSignInCode(email) {
    const codePath = `/dev/sign-in-codes/${encodeURIComponent(email)}`;
    await expect(() => this.api.get(codePath)).toPass({ timeout: 30_000 });
    return (await this.api.get(codePath)).code;
  }
}
