import { Icon, type IconName } from './icon';

export type NoticeProps = {
  tone: 'event' | 'success' | 'danger';
  icon: IconName;
  text: string;
  role?: 'alert';
};

export function Notice({ tone, icon, text, role }: NoticeProps) {
  return (
    <p class={`notice tone-${tone}`} role={role}>
      <Icon name={icon} />
      {text}
    </p>
  );
}
