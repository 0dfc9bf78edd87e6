import type { AppContext } from '../app-context';
import type { MailContent, MailLink } from './mail-content';
import { renderMailHtml } from './mail-html';

export type RenderedMail = { subject: string; text: string; html: string };

function joinLines(...lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function formatLink(link?: MailLink): string {
  return joinLines(link?.label, link?.url);
}

function renderMailText(content: MailContent, unsubscribeUrl?: string): string {
  const { heading, paragraphs, code, quote, facts = [], callToAction, footerLink } = content;
  return [
    heading,
    ...paragraphs,
    code,
    quote?.replace(/^/gm, '> '),
    ...facts.map(({ title, detail }) => joinLines(title, detail)),
    formatLink(content.button),
    content.note,
    joinLines(callToAction?.heading, formatLink(callToAction)),
    joinLines(footerLink?.label, footerLink?.detail, footerLink?.url),
    joinLines('Housewarm', unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Only an optional mail has unsubscribeUrl. */
export function renderMail(
  { publicUrl }: Pick<AppContext, 'publicUrl'>,
  content: MailContent,
  unsubscribeUrl?: string,
): RenderedMail {
  return {
    subject: content.subject,
    text: renderMailText(content, unsubscribeUrl),
    html: renderMailHtml({ content, publicUrl, unsubscribeUrl }),
  };
}
