import type { PropsWithChildren } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/app/use-theme';

export function SignInIntro({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>) {
  // The dark surface color is the same as the header gradient behind the tile.
  const background = useTheme().isDark ? 'personContainer' : 'surface';

  return (
    <Column gap="xl" align="center">
      <IconTile icon={icon} tone="person" background={background} size={62} />
      <Column gap="sm">
        <Text role="heading" variant="title1" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {children}
        </Text>
      </Column>
    </Column>
  );
}
