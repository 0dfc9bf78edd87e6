import { ICON_PATHS } from './icon-paths';

export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name }: { name: IconName }) {
  return (
    <svg class="icon" viewBox="0 0 512 512" aria-hidden="true">
      {ICON_PATHS[name].map((pathData) => (
        <path d={pathData} />
      ))}
    </svg>
  );
}
