import { render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';

test('text that was stored with stacked accents is drawn without the pile', () => {
  const stored = `Sac${'\u030D'.repeat(60)}`;
  render(
    <>
      <AppText>{stored}</AppText>
      <AppText>
        {stored} · {2}
      </AppText>
    </>
  );
  expect(screen.getByText('Sac\u030D\u030D')).toBeOnTheScreen();
  expect(screen.getByText('Sac\u030D\u030D · 2')).toBeOnTheScreen();
});
