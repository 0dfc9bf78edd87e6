import type { ComponentChildren } from 'preact';

import { getAssetPath } from '../assets';
import { Icon, type IconName } from './icon';

type LayoutProps = {
  title: string;
  /** Lets search engines list the page. */
  isIndexable?: boolean;
  /** A file in server/assets, in addition to styles.css. */
  styleSheet?: string;
  coverPath?: string;
  head?: ComponentChildren;
  children: ComponentChildren;
};

export function Layout({ title, isIndexable, styleSheet, coverPath, head, children }: LayoutProps) {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        {!isIndexable && <meta name="robots" content="noindex" />}
        <title>{title} · Housewarm</title>
        <link rel="icon" href={getAssetPath('images/logo.png')} />
        <link rel="stylesheet" href={getAssetPath('styles.css')} />
        {styleSheet && <link rel="stylesheet" href={getAssetPath(styleSheet)} />}
        {head}
      </head>
      <body class={coverPath && 'has-cover'}>
        <header>
          {coverPath && <img class="cover" src={coverPath} alt="" />}
          <p class="brand">
            <img src={getAssetPath('images/logo.png')} alt="" width={24} height={24} />
            Housewarm
          </p>
        </header>
        <main>{children}</main>
        <footer class="footer-links">
          <a href="/privacy">Privacy policy</a>
          <a href="/terms">Terms of use</a>
        </footer>
      </body>
    </html>
  );
}

type HeadingProps = { icon: IconName; title: string; children?: ComponentChildren };

export function Heading({ icon, title, children }: HeadingProps) {
  return (
    <div class="heading">
      <span class="arch">
        <Icon name={icon} />
      </span>
      <div>
        <h1>{title}</h1>
        {children && <p class="secondary">{children}</p>}
      </div>
    </div>
  );
}
