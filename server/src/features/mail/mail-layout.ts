import escapeHtml from 'escape-html';

type MailContent = {
  subject: string;
  heading: string;
  introduction: string;
  /** The first line is set large: a sign-in code or an event title. */
  highlightLines: [string, ...string[]];
  closing: string;
};

export type RenderedMail = { subject: string; text: string; html: string };

const TITLE_FONT = 'font-family:Fraunces,Georgia,serif;font-weight:700';
const BODY_FONT = 'font-family:Figtree,Helvetica,Arial,sans-serif;font-size:16px;line-height:24px';

// Mail clients ignore style sheets, so every style is inline.
function renderHtml({
  subject,
  heading,
  introduction,
  highlightLines,
  closing,
}: MailContent): string {
  const [highlightTitle, ...highlightDetails] = highlightLines.map(escapeHtml);
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px 16px;background:#FFF6EE;color:#2A1633;${BODY_FONT}">
<div style="max-width:480px;margin:0 auto;background:#FFFFFF;border:1px solid #EFDDD2;border-radius:24px;overflow:hidden">
<div style="padding:20px 24px;background:#3D1A4B;color:#FFC45E;font-size:22px;${TITLE_FONT}">Housewarm</div>
<div style="padding:24px">
<h1 style="margin:0 0 8px;font-size:26px;line-height:32px;${TITLE_FONT}">${escapeHtml(heading)}</h1>
<p style="margin:0 0 16px">${escapeHtml(introduction)}</p>
<div style="padding:16px 20px;background:#FFEDC7;border-radius:20px">
<div style="font-size:24px;line-height:32px;font-weight:700">${highlightTitle}</div>
${highlightDetails.join('<br>')}
</div>
<p style="margin:16px 0 0;color:#6A5668">${escapeHtml(closing)}</p>
</div>
</div>
</body>
</html>`;
}

export function renderMail(content: MailContent): RenderedMail {
  const { subject, heading, introduction, highlightLines, closing } = content;
  return {
    subject,
    text: [heading, introduction, highlightLines.join('\n'), closing, 'Housewarm'].join('\n\n'),
    html: renderHtml(content),
  };
}
