import escapeHtml from 'escape-html';

export type LegalDocument = {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
};

const STYLE_SHEET = `
:root { color-scheme: light dark; --page: #FFF6EE; --card: #FFFFFF; --text: #2A1633; --accent: #B9400F; }
@media (prefers-color-scheme: dark) {
  :root { --page: #1A0F24; --card: #281936; --text: #FFF3E8; --accent: #FFC45E; }
}
body { max-width: 40rem; margin: 0 auto; padding: 24px 16px; background: var(--page); color: var(--text);
  font: 1rem/1.5 Figtree, system-ui, sans-serif; }
h1, h2, header { font-family: Fraunces, Georgia, serif; font-weight: 700; line-height: 1.2; }
header, a { color: var(--accent); }
section { margin: 12px 0; padding: 4px 20px; border-radius: 24px; background: var(--card); }`;

export function renderLegalPage(
  { title, summary, sections }: LegalDocument,
  supportEmail: string,
): string {
  const sectionElements = sections.map(({ heading, paragraphs }) => {
    const paragraphElements = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`);
    return `<section><h2>${escapeHtml(heading)}</h2>${paragraphElements.join('')}</section>`;
  });
  const address = escapeHtml(supportEmail);

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Housewarm</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>Housewarm</header>
<main>
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(summary)}</p>
${sectionElements.join('\n')}
<section><h2>Contact and deletion</h2>
<p>To delete your account and data, open Me in the app and choose Delete account. You can also request
deletion, or ask us anything, at <a href="mailto:${address}">${address}</a>.</p></section>
</main>
</body>
</html>`;
}
