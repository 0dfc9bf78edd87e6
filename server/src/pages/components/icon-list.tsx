import type { ComponentChildren } from 'preact';

import { Icon, type IconName } from './icon';

export type IconListItem = { icon: IconName; title: string; detail: string };

type IconListProps = {
  items: IconListItem[];
  tone: 'event' | 'success' | 'danger';
  /** Further li elements. */
  children?: ComponentChildren;
};

export function IconList({ items, tone, children }: IconListProps) {
  return (
    <ul class="card icon-list">
      {items.map(({ icon, title, detail }) => (
        <li>
          <span class={`icon-tile tone-${tone}`}>
            <Icon name={icon} />
          </span>
          <div>
            <strong>{title}</strong>
            <p>{detail}</p>
          </div>
        </li>
      ))}
      {children}
    </ul>
  );
}
