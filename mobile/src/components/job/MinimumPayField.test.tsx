import '../../../dev/testing/renderSetup';

import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { pressButton, typeText } from '../../../dev/testing/interactions';
import { MinimumPayField } from './MinimumPayField';

const LABEL = 'Minimum pay';

function Form() {
  const { control } = useForm({ defaultValues: { minPay: '' } });
  return <MinimumPayField control={control} name="minPay" label={LABEL} />;
}

it('converts an amount from old lek on request', async () => {
  render(<Form />);
  await typeText(LABEL, '600 mijë');

  await pressButton('Use 60,000 ALL');

  expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('60,000');
});

it('offers no conversion below 300,000', async () => {
  render(<Form />);

  await typeText(LABEL, '299999');

  expect(screen.queryByText(/old lek/)).not.toBeOnTheScreen();
});
