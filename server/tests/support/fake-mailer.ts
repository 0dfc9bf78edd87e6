export class FakeMailer {
  sentMessages = [];
  isAvailable = true;

  async sendMail(message) {
    if (!this.isAvailable) throw new Error('FakeMailer.isAvailable is false');
    this.sentMessages.push(message);
  }

  listMessagesTo(email) {
    return this.sentMessages.filter((message) => message.to === email);
  }
}
