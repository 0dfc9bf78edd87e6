import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';

type ButtonPairProps = { secondary?: ButtonProps; primary?: ButtonProps };

/** A footer's buttons, side by side while both fit. */
export function ButtonPair({ secondary, primary }: ButtonPairProps) {
  const isCompact = useIsCompactLayout() && Boolean(secondary && primary);

  return (
    <Row gap="md" wraps>
      {secondary && (
        <Button
          variant="outlined"
          isCompact={isCompact}
          {...secondary}
          icon={undefined}
          style={styles.secondary}
        />
      )}
      {primary && (
        <Button
          isCompact={isCompact}
          {...primary}
          icon={isCompact ? undefined : primary.icon}
          style={styles.primary}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  primary: { flexGrow: 4, maxWidth: '100%' },
});
