import '../locales';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AmountField } from './AmountField';

const changed = jest.fn();

function Price({ currency }) {
  const [value, setValue] = useState(null);
  const change = minor => {
    changed(minor);
    setValue(minor);
  };
  return <AmountField label="Price" currency={currency} value={value} onChange={change} />;
}

const field = () => screen.getByLabelText('Price');

test('half-typed text is left alone, and the amount is written neatly on leaving', () => {
  render(<Price currency="CDF" />);
  fireEvent.changeText(field(), '25 0');
  expect(field()).toHaveDisplayValue('25 0');
  expect(screen.queryByRole('alert')).toBeNull();

  fireEvent.changeText(field(), '25 000 fc');
  fireEvent(field(), 'blur');
  expect(changed).toHaveBeenLastCalledWith(2_500_000);
  expect(field()).toHaveDisplayValue('25,000');
});

test('an amount that francs cannot hold is kept with its reason, and read again as dollars', () => {
  render(<Price currency="CDF" />);
  fireEvent.changeText(field(), '12.50');
  fireEvent(field(), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent('Francs have no decimals.');

  screen.rerender(<Price currency="USD" />);
  expect(changed).toHaveBeenLastCalledWith(1250);
  expect(screen.queryByRole('alert')).toBeNull();
});
