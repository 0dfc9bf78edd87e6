import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';

type ButtonPairProps = { secondary?: ButtonProps; primary?: ButtonProps };

/** A footer's buttons, side by side while both fit. */
export function ButtonPair({ secondary, primary }: ButtonPairProps) {
  const isNarrow = useIsCompactLayout() && secondary !== undefined;

  return (
    <Row gap="md" wraps>
      {secondary && (
        <Button variant="outlined" {...secondary} icon={undefined} style={styles.secondary} />
      )}
      {primary && (
        <Button {...primary} icon={isNarrow ? undefined : primary.icon} style={styles.primary} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  primary: { flexGrow: 4, maxWidth: '100%' },
});
