import '../../../dev/testing/renderSetup';

import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { MonthPicker } from './MonthPicker';

const onChange = jest.fn();

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-15T10:00:00Z'));
  await renderAsync(<MonthPicker value="" onChange={onChange} />);
});

describe('MonthPicker', () => {
  it('offers no month after the current one', () => {
    expect(screen.getByRole('radio', { name: 'March' })).toBeEnabled();
    expect(screen.getByRole('radio', { name: 'April' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Later' })).toBeDisabled();
  });

  it('reaches a distant year through the year grid', () => {
    fireEvent.press(screen.getByRole('button', { name: '2027, choose another year' }));
    fireEvent.press(screen.getByRole('button', { name: 'Earlier' }));
    fireEvent.press(screen.getByRole('radio', { name: '2008' }));

    fireEvent.press(screen.getByRole('radio', { name: 'September' }));

    expect(onChange).toHaveBeenCalledWith('2008-09-01');
  });
});
