import type { ComponentChildren } from 'preact';

import { getAssetPath } from '../assets';
import { Layout } from './layout';

type MessagePageProps = { title: string; message: string; children?: ComponentChildren };

/** An illustrated page for an error or an expired link. children are its actions. */
export function MessagePage({ title, message, children }: MessagePageProps) {
  return (
    <Layout title={title}>
      <div class="message">
        <img src={getAssetPath('images/empty-state.svg')} alt="" width={300} height={244} />
        <h1>{title}</h1>
        <p class="secondary">{message}</p>
      </div>
      {children}
    </Layout>
  );
}
