import { getLatestCode } from './sign-in';

export const GUEST_EMAIL = 'maya@example.com';

const DEFAULT_ANSWERS = {
  firstName: 'Maya',
  role: 'seeker',
  email: GUEST_EMAIL,
  isAdult: 'on',
  acceptsTerms: 'on',
};

export function getPublicCode(event) {
  return event.publicUrl.split('/').at(-1);
}

export function readHeading(page) {
  return /<h1[^>]*>([^<]*)/.exec(page.text)[1];
}

export function openLink({ api }, url) {
  const { pathname, search } = new URL(url);
  return api.get(pathname + search).redirects(1);
}

/** Submits the page's first form with its hidden fields, as a browser does. */
export function submitForm({ api }, page, fields) {
  const [form, action] = /<form method="post" action="([^"]+)".*?<\/form>/.exec(page.text);
  const hiddenFields = [...form.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
  return api
    .post(action)
    .type('form')
    .send({ ...Object.fromEntries(hiddenFields.map((match) => match.slice(1))), ...fields })
    .redirects(1);
}

/** Returns the page that follows the form, which is the code step unless an answer is invalid. */
export async function submitAnswers(server, event, answers = {}) {
  const formPage = await server.api.get(`/rsvp/${getPublicCode(event)}`).expect(200);
  return submitForm(server, formPage, { ...DEFAULT_ANSWERS, ...answers });
}

export function submitCode(server, codePage, email = GUEST_EMAIL) {
  return submitForm(server, codePage, { code: getLatestCode(server, email) });
}

/** Returns the page that follows the code. */
export async function createWebRsvp(server, event, answers = {}) {
  return submitCode(server, await submitAnswers(server, event, answers), answers.email);
}

/** Runs the jobs, and returns every mail to the address other than codes. */
export async function receiveMails(server, email = GUEST_EMAIL) {
  await server.runJobs();
  return server.mailer.listMessagesTo(email).filter(({ subject }) => !subject.endsWith('code'));
}

export function findLink(mail, path) {
  return mail.text.match(/https:\S+/g).find((url) => new URL(url).pathname === path);
}
