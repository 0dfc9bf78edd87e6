import { Router } from 'express';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';

import type { ReceivedMail } from './dev-smtp-server';

export const MAIL_VIEWER_PATH = '/dev/mail';

function renderViewerPage(title: string, children: ComponentChildren): string {
  return `<!doctype html>${renderToString(
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>{title}</title>
      </head>
      <body style="max-width:720px;margin:0 auto;padding:16px;font:16px/1.5 system-ui,sans-serif">
        <h1 style="font-size:22px">{title}</h1>
        {children}
      </body>
    </html>,
  )}`;
}

function MailList({ mails }: { mails: ReceivedMail[] }) {
  if (mails.length === 0) return <p>No mail since the server started. Sign in, then reload.</p>;
  const items = mails.map(({ to, subject }, index) => (
    <li>
      <a href={`${MAIL_VIEWER_PATH}/${index}`}>{subject}</a> to {to}
    </li>
  ));
  return <ol reversed>{items.toReversed()}</ol>;
}

function MailDetail({ mail: { to, text, html, attachments } }: { mail: ReceivedMail }) {
  return (
    <>
      <p>
        To {to} · <a href={MAIL_VIEWER_PATH}>All mail</a>
      </p>
      {attachments.map(({ filename, contentType, content }) => (
        <p>
          <a download={filename} href={`data:${contentType},${encodeURIComponent(content)}`}>
            {filename}
          </a>
        </p>
      ))}
      <iframe
        title="HTML part"
        srcdoc={`${html}<base target="_blank">`}
        style="width:100%;height:760px;border:1px solid #ccc"
      />
      <h2 style="font-size:18px">Text part</h2>
      <pre style="white-space:pre-wrap;overflow-wrap:anywhere">{text}</pre>
    </>
  );
}

/** Shows the mail that the development SMTP server has received, latest first. */
export function createMailViewerRouter(receivedMails: ReceivedMail[]): Router {
  return Router()
    .get('/', (_request, response) => {
      response.send(renderViewerPage('Development mail', <MailList mails={receivedMails} />));
    })
    .get('/:index', (request, response) => {
      const mail = receivedMails[Number(request.params.index)];
      if (mail) response.send(renderViewerPage(mail.subject, <MailDetail mail={mail} />));
      else response.redirect(MAIL_VIEWER_PATH);
    });
}
