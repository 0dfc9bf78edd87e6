import { z } from 'zod';

import { sendSignInCode } from '../../features/auth/sign-in-codes';
import { createOwnRsvpPath, getInvitationPath } from '../../features/events/event-links';
import {
  acceptsRsvps,
  calculateDetailsHash,
  getEventByPublicCode,
  getInvitation,
} from '../../features/invitations/invitation-view';
import { createWebRsvp } from '../../features/invitations/web-rsvp';
import { parseInput } from '../../routes/create-router';
import { codeSchema } from '../../routes/schemas/auth';
import type { PageInput, PageRoute } from '../page-route';
import { appendQuery } from '../urls';
import type { InvitationProps } from './event-parts';
import { getRsvpCodePath, getRsvpFormPath } from './paths';
import { rsvpAnswersSchema } from './rsvp-answers';
import { CodeStep, FormStep, RefusalPage } from './web-rsvp-views';

/** With these statuses the code was right, and no other input would succeed. */
const REFUSAL_STATUSES = [403, 409];

const codeFormSchema = z.object({ code: codeSchema, idempotencyKey: z.string() });

function loadProps({ context, params }: PageInput): InvitationProps {
  return { invitation: getInvitation(context, params.code), now: context.clock.now() };
}

/** Once the event is cancelled or has ended, every step leads to the invitation page, which says so. */
function createStepHandler(
  handleStep: (input: PageInput, props: InvitationProps) => ReturnType<PageRoute['handle']>,
): PageRoute['handle'] {
  return (input) => {
    const props = loadProps(input);
    return acceptsRsvps(props.invitation)
      ? handleStep(input, props)
      : { redirectTo: getInvitationPath(props.invitation) };
  };
}

export const webRsvpPages: PageRoute[] = [
  {
    method: 'get',
    path: getRsvpFormPath('{code}'),
    handle: createStepHandler(({ query: { firstName, role, email, detailsHash } }, props) => ({
      page: <FormStep {...props} values={{ firstName, role, email, detailsHash }} />,
    })),
  },
  {
    method: 'post',
    path: getRsvpFormPath('{code}'),
    rateLimit: 'codeRequest',
    handle: createStepHandler(async ({ context, clientAddress, form }, { invitation }) => {
      const answers = parseInput(rsvpAnswersSchema, form);
      await sendSignInCode(context, { email: answers.email, clientAddress }, 'webRsvp');
      return { redirectTo: appendQuery(getRsvpCodePath(invitation.publicCode), answers) };
    }),
    renderError: (input, error) =>
      error.status === 404 ? undefined : (
        <FormStep {...loadProps(input)} values={input.form} error={error} />
      ),
  },
  {
    method: 'get',
    path: getRsvpCodePath('{code}'),
    handle: createStepHandler(({ query }, props) => {
      const answers = rsvpAnswersSchema.safeParse(query).data;
      if (!answers) return { redirectTo: getRsvpFormPath(props.invitation.publicCode) };
      return { page: <CodeStep {...props} answers={answers} /> };
    }),
  },
  {
    method: 'post',
    path: getRsvpCodePath('{code}'),
    rateLimit: 'codeVerification',
    handle: createStepHandler(({ context, clientAddress, params, form }, props) => {
      const answers = parseInput(rsvpAnswersSchema, form);
      // The code stays unused until the visitor has seen the change.
      if (answers.detailsHash !== calculateDetailsHash(props.invitation)) {
        return { page: <CodeStep {...props} answers={answers} typedCode={form.code} /> };
      }
      const request = { ...answers, ...parseInput(codeFormSchema, form), clientAddress };
      const rsvpKey = createWebRsvp(context, getEventByPublicCode(context, params.code), request);
      return { redirectTo: createOwnRsvpPath(context, 'status', rsvpKey) };
    }),
    renderError(input, error) {
      if (error.status === 404) return undefined;
      const props = { ...loadProps(input), error };
      if (REFUSAL_STATUSES.includes(error.status)) return <RefusalPage {...props} />;
      const answers = rsvpAnswersSchema.safeParse(input.form).data;
      return answers ? (
        <CodeStep {...props} answers={answers} />
      ) : (
        <FormStep {...props} values={input.form} />
      );
    },
  },
];
