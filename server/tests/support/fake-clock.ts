const TEST_START_TIME = Date.parse('2027-01-08T18:00:00Z');

export class FakeClock {
  constructor(private currentTime = TEST_START_TIME) {}

  now() {
    return this.currentTime;
  }

  advanceBy(durationMs) {
    this.currentTime += durationMs;
  }

  /** Sets the time to the ISO 8601 timestamp plus offsetMs. */
  setTime(timestamp, offsetMs = 0) {
    this.currentTime = Date.parse(timestamp) + offsetMs;
  }
}
