import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createSheetContainer } from './sheetContainer';

it('unmounts a dismissed sheet that its portal still renders', () => {
  const container = createSheetContainer();
  container.setIsMounted(true);
  render(<Text>Sheet</Text>, { wrapper: container.Component });
  const sheet = screen.getByText('Sheet');

  act(() => container.setIsMounted(false));

  expect(sheet).not.toBeOnTheScreen();
});
