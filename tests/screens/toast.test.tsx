import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from 'react-native';

import { Row } from '@/components/ui/layout';
import { ToastHost } from '@/components/ui/toast-host';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { ThemeContext } from '@/hooks/app/use-theme';

function SaveButton() {
  const showToast = useShowToast();
  return <Button title="Save" onPress={() => showToast('Saved')} />;
}

function ThemedHost({ colors }) {
  return (
    <ThemeContext value={{ colors, isDark: colors === DARK_COLORS, isMotionReduced: false }}>
      <ToastHost>
        <SaveButton />
      </ToastHost>
    </ThemeContext>
  );
}

test('a visible toast follows a change of color scheme', async () => {
  jest.useFakeTimers();
  render(<ThemedHost colors={LIGHT_COLORS} />);
  await userEvent.press(screen.getByRole('button'));

  screen.rerender(<ThemedHost colors={DARK_COLORS} />);

  const message = await screen.findByText('Saved');
  const toast = screen.UNSAFE_getByType(Row).findByType('View');
  expect(message).toHaveStyle({ color: DARK_COLORS.background });
  expect(toast).toHaveStyle({ backgroundColor: DARK_COLORS.textPrimary });
});
