import { Icon, type IconName } from './icon';

type ButtonProps = {
  label: string;
  icon?: IconName;
  variant?: 'filled' | 'outlined' | 'danger';
  /** Makes it a link. Without href it submits its form. */
  href?: string;
};

export function Button({ label, icon, variant = 'filled', href }: ButtonProps) {
  const Element = href ? 'a' : 'button';
  return (
    <Element class={`button button-${variant}`} href={href}>
      {icon && <Icon name={icon} />}
      {label}
    </Element>
  );
}
