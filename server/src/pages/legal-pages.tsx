import type { LegalDocument } from '../features/legal/legal-document';
import { PRIVACY_POLICY } from '../features/legal/privacy-policy';
import { TERMS_OF_USE } from '../features/legal/terms-of-use';
import type { IconName } from './components/icon';
import { Heading, Layout } from './components/layout';
import { SupportLink } from './components/support-link';
import type { PageRoute } from './page-route';

type LegalPageProps = { document: LegalDocument; icon: IconName; supportEmail: string };

function LegalPage({ document, icon, supportEmail }: LegalPageProps) {
  return (
    <Layout title={document.title} isIndexable>
      <Heading icon={icon} title={document.title} />
      <p>{document.summary}</p>
      {document.sections.map(({ id, heading, paragraphs, contactLabel }) => (
        <section id={id} class="card prose">
          <h2>{heading}</h2>
          {paragraphs.map((paragraph) => (
            <p>{paragraph}</p>
          ))}
          {contactLabel && (
            <p>
              {contactLabel}: <SupportLink supportEmail={supportEmail} />
            </p>
          )}
        </section>
      ))}
      <section id="contact" class="card prose">
        <h2>Contact and deletion</h2>
        <p>
          To ask us anything, or to become a host, write to{' '}
          <SupportLink supportEmail={supportEmail} />.
        </p>
        <p>
          To delete your account and data, open Me in the app and choose Delete account, or{' '}
          <a href="/delete-account">delete it on the web</a>. You can also request deletion by
          email.
        </p>
      </section>
    </Layout>
  );
}

export const legalPages: PageRoute[] = [
  {
    method: 'get',
    path: '/privacy',
    operation: { operationId: 'getPrivacyPolicy', summary: 'Read the privacy policy' },
    handle: ({ context: { supportEmail } }) => ({
      page: (
        <LegalPage document={PRIVACY_POLICY} icon="shield-checkmark" supportEmail={supportEmail} />
      ),
    }),
  },
  {
    method: 'get',
    path: '/terms',
    operation: { operationId: 'getTerms', summary: 'Read the terms of use' },
    handle: ({ context: { supportEmail } }) => ({
      page: <LegalPage document={TERMS_OF_USE} icon="document-text" supportEmail={supportEmail} />,
    }),
  },
];
