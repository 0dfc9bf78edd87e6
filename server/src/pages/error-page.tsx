import type { ApiError } from '../lib/api-error';
import { MessagePage } from './components/message-page';
import { SupportFootnote } from './components/support-link';

function describeError({ status, message }: ApiError): { title: string; message: string } {
  if (status === 404) {
    return {
      title: 'Nobody’s home',
      message: 'That link doesn’t lead anywhere in Housewarm. Check that you have all of it.',
    };
  }
  if (status === 429) return { title: 'One moment, please', message };
  return { title: 'That didn’t work', message };
}

export function ErrorPage({ error, supportEmail }: { error: ApiError; supportEmail: string }) {
  return (
    <MessagePage {...describeError(error)}>
      <SupportFootnote supportEmail={supportEmail} />
    </MessagePage>
  );
}
