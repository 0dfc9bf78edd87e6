import { getInvitationPath } from '../../features/events/event-links';
import { calculateDetailsHash } from '../../features/invitations/invitation-view';
import { formatStartTime } from '../../features/mail/time-fact';
import type { ApiError } from '../../lib/api-error';
import { toUnicodeEmail } from '../../lib/email-address';
import { MIN_AGE_YEARS, SIGN_IN_CODE_LENGTH } from '../../shared/limits';
import { Button } from '../components/button';
import { Checkbox, SegmentedField } from '../components/choice-fields';
import { CodeForm } from '../components/code-form';
import { EmailField, FormError, HiddenFields, TextField } from '../components/form-fields';
import { Layout } from '../components/layout';
import { MessagePage } from '../components/message-page';
import { Notice } from '../components/notice';
import type { TextValues } from '../page-route';
import { appendQuery } from '../urls';
import {
  createTimeItem,
  EventHeading,
  formatPublicVenue,
  INVITATION_STYLE_SHEET,
  type InvitationProps,
} from './event-parts';
import { getRsvpCodePath, getRsvpFormPath } from './paths';
import type { RsvpAnswers } from './rsvp-answers';
import { getRsvpTexts } from './rsvp-texts';

const ROLE_OPTIONS = [
  { value: 'seeker', label: 'I need a room', icon: 'search' },
  { value: 'holder', label: 'I have a room', icon: 'key' },
] as const;

type StepProps = InvitationProps & { error?: ApiError };

/** Shows the current time and venue if they differ from those that detailsHash identifies. */
function ChangeNotice({ invitation, now, detailsHash }: StepProps & { detailsHash?: string }) {
  if (detailsHash === undefined || detailsHash === calculateDetailsHash(invitation)) return null;
  const { title, detail } = createTimeItem(invitation, now);
  const text = `The host has changed this event. It’s now ${title}, ${detail}, at ${formatPublicVenue(invitation)}. Continue if that suits you.`;
  return <Notice tone="event" icon="alert-circle" role="alert" text={text} />;
}

export function FormStep({ invitation, now, values, error }: StepProps & { values: TextValues }) {
  const { title, outcome } = getRsvpTexts(invitation);
  return (
    <Layout title={title} styleSheet={INVITATION_STYLE_SHEET}>
      <EventHeading coverIndex={invitation.coverIndex} title={title}>
        <strong>{invitation.title}</strong>
        <br />
        {formatStartTime(invitation, now)}
      </EventHeading>
      <ChangeNotice invitation={invitation} now={now} detailsHash={values.detailsHash} />
      <FormError error={error} />
      <form method="post" action={getRsvpFormPath(invitation.publicCode)}>
        <HiddenFields values={{ detailsHash: calculateDetailsHash(invitation) }} />
        <div class="card">
          <TextField
            name="firstName"
            label="First name"
            autocomplete="given-name"
            value={values.firstName}
            error={error}
          />
          <SegmentedField
            name="role"
            label="What brings you here?"
            options={ROLE_OPTIONS}
            value={values.role}
            error={error}
          />
          <EmailField value={values.email} error={error} />
          <div class="consents">
            <Checkbox name="isAdult" value={values.isAdult} error={error}>
              I’m {MIN_AGE_YEARS} or older
            </Checkbox>
            <Checkbox name="acceptsTerms" value={values.acceptsTerms} error={error}>
              I agree to the{' '}
              <a href="/terms" target="_blank">
                Terms
              </a>{' '}
              and{' '}
              <a href="/privacy" target="_blank">
                Privacy policy
              </a>
            </Checkbox>
          </div>
        </div>
        <div class="code-preview">
          <span class="code-digits">
            {Array.from({ length: SIGN_IN_CODE_LENGTH }, () => (
              <span />
            ))}
          </span>
          <strong>Next, we email you a {SIGN_IN_CODE_LENGTH}-digit code</strong>
          <p class="footnote">Type it in and {outcome}. No password.</p>
        </div>
        <div class="action-bar">
          <Button label="Send my code" icon="mail" />
        </div>
      </form>
    </Layout>
  );
}

type CodeStepProps = StepProps & { answers: RsvpAnswers; typedCode?: string };

export function CodeStep({ invitation, now, answers, typedCode, error }: CodeStepProps) {
  const formPath = getRsvpFormPath(invitation.publicCode);
  const detailsHash = calculateDetailsHash(invitation);
  const { firstName, role } = answers;
  const email = toUnicodeEmail(answers.email);
  return (
    <Layout title="Check your email" styleSheet={INVITATION_STYLE_SHEET}>
      <EventHeading coverIndex={invitation.coverIndex} title="Check your email">
        We sent a code to <strong>{email}</strong>
      </EventHeading>
      <ChangeNotice invitation={invitation} now={now} detailsHash={answers.detailsHash} />
      <CodeForm
        verifyPath={getRsvpCodePath(invitation.publicCode)}
        resendPath={formPath}
        values={{ ...answers, detailsHash }}
        typedCode={typedCode}
        error={error}
      />
      <p class="footnote">Already entered it? Then your confirmation is in your inbox.</p>
      <a class="text-link" href={appendQuery(formPath, { firstName, role, email, detailsHash })}>
        Use a different email
      </a>
    </Layout>
  );
}

export function RefusalPage({ invitation, error }: InvitationProps & { error: ApiError }) {
  return (
    <MessagePage title="We couldn’t add you" message={error.message}>
      <Button label="Back to the event" href={getInvitationPath(invitation)} />
    </MessagePage>
  );
}
