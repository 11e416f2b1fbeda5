import '../../../dev/testing/renderSetup';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { FilterChipRow } from './FilterChipRow';

const OPTIONS = [
  { value: 'applied', label: 'Applied' },
  { value: 'withdrawn', label: 'Withdrawn' },
];

function createRow(value: string) {
  return <FilterChipRow label="Stage" options={OPTIONS} value={value} onChange={jest.fn()} />;
}

it('scrolls a chip to the centre when it becomes selected', () => {
  render(createRow('applied'));
  fireEvent(screen.getByRole('radio', { name: 'Withdrawn' }), 'layout', {
    nativeEvent: { layout: { x: 950, width: 100 } },
  });

  screen.rerender(createRow('withdrawn'));

  const expected = { x: 1000 - Dimensions.get('window').width / 2, animated: true };
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(expected);
});
