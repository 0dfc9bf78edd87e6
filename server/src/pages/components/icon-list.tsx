import { Icon, type IconName } from './icon';

export type IconListItem = { icon: IconName; title: string; detail: string };

type IconListProps = { items: IconListItem[]; tone: 'event' | 'success' | 'danger' };

export function IconList({ items, tone }: IconListProps) {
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
    </ul>
  );
}
