// This model imports nothing from src/, so that it cannot share a defect with the server.
const HOUR_MS = 3_600_000;
const CUTOFF_MS = 2 * HOUR_MS;
const REMINDER_LEAD_MS = 24 * HOUR_MS;
export const EVENT_DURATION_MS = 2 * HOUR_MS;

/** The expected state of one published event. Each request method returns the HTTP status. */
export class EventModel {
  confirmedIds = new Set();
  waitlistedIds = [];
  /** { userId, type } in the order of creation. */
  notifications = [];
  reminderKeys = new Set();
  isCancelled = false;

  constructor({ clock, startsAt, capacity }) {
    Object.assign(this, { clock, startsAt, capacity });
  }

  getStatus() {
    if (this.isCancelled) return 'cancelled';
    if (this.clock.now() < this.startsAt) return 'published';
    return this.clock.now() < this.startsAt + EVENT_DURATION_MS ? 'live' : 'ended';
  }

  createRsvp(userId) {
    if (!this.isEditable()) return 409;
    if (this.confirmedIds.has(userId)) return 200;
    const isLive = this.getStatus() === 'live';
    // Before the cutoff, promoteWaitlist leaves remaining capacity only with an empty waitlist.
    if (!isLive && this.confirmedIds.size < this.capacity) this.confirmUser(userId);
    else if (!this.waitlistedIds.includes(userId)) this.waitlistedIds.push(userId);
    return 200;
  }

  cancelRsvp(userId) {
    if (!this.listActiveIds().includes(userId)) return 200;
    if (!this.isEditable()) return 409;
    if (this.getStatus() === 'live' && this.confirmedIds.has(userId)) return 409;
    this.confirmedIds.delete(userId);
    this.removeFromWaitlist(userId);
    this.promoteWaitlist();
    return 200;
  }

  setCapacity(capacity) {
    if (!this.isEditable()) return 409;
    if (capacity < this.confirmedIds.size) return 422;
    this.capacity = capacity;
    this.promoteWaitlist();
    return 200;
  }

  setStartsAt(startsAt) {
    if (!this.isEditable()) return 409;
    if (startsAt === this.startsAt) return 200;
    if (this.getStatus() === 'live' || startsAt <= this.clock.now()) return 422;
    this.startsAt = startsAt;
    this.notifyUsers(this.listActiveIds(), 'eventChanged');
    this.promoteWaitlist();
    return 200;
  }

  cancelEvent() {
    if (this.getStatus() === 'ended') return 409;
    if (!this.isCancelled) this.notifyUsers(this.listActiveIds(), 'eventCancelled');
    this.isCancelled = true;
    return 200;
  }

  sendReminders() {
    if (this.getStatus() !== 'published') return;
    if (this.startsAt - this.clock.now() > REMINDER_LEAD_MS) return;
    for (const userId of this.confirmedIds) {
      const reminderKey = `${userId} ${this.startsAt}`;
      if (!this.reminderKeys.has(reminderKey)) this.notifyUsers([userId], 'eventReminder');
      this.reminderKeys.add(reminderKey);
    }
  }

  isEditable() {
    return ['published', 'live'].includes(this.getStatus());
  }

  listActiveIds() {
    return [...this.confirmedIds, ...this.waitlistedIds];
  }

  listNotificationTypes(userId) {
    return this.notifications.filter((record) => record.userId === userId).map(({ type }) => type);
  }

  promoteWaitlist() {
    if (this.startsAt - this.clock.now() <= CUTOFF_MS) return;
    const promotedIds = this.waitlistedIds.slice(0, this.capacity - this.confirmedIds.size);
    promotedIds.forEach((userId) => this.confirmUser(userId));
    this.notifyUsers(promotedIds, 'promoted');
  }

  confirmUser(userId) {
    this.removeFromWaitlist(userId);
    this.confirmedIds.add(userId);
  }

  removeFromWaitlist(userId) {
    this.waitlistedIds = this.waitlistedIds.filter((waitlistedId) => waitlistedId !== userId);
  }

  notifyUsers(userIds, type) {
    this.notifications.push(...userIds.map((userId) => ({ userId, type })));
  }
}
