import '../../locales';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ServicesContext } from '../../contexts/services';
import { replyKey } from '../../services/api/queries';
import { createAppServices } from '../../services/appServices';
import { minorIn, NO_AMOUNT } from '../../utils/typedAmount';
import { Chip } from '../ui/Chip';
import { AmountField } from './AmountField';

const held = jest.fn();

function Price({ keepsCurrency = false }) {
  const [{ price, currency }, setForm] = useState({ price: NO_AMOUNT, currency: NO_AMOUNT.currency });
  held(minorIn(price, currency), currency);
  return (
    <>
      <AmountField
        label="Price"
        {...{ currency, keepsCurrency }}
        value={price}
        onChange={typed => setForm({ price: typed, currency: typed.currency })}
      />
      {(['CDF', 'USD'] as const).map(id => (
        <Chip key={id} label={id} onPress={() => setForm({ price, currency: id })} />
      ))}
    </>
  );
}

const services = createAppServices();
services.queryClient.setQueryData(replyKey('GET /exchange-rate'), { cdfPerUsd: 2500 });
afterAll(() => services.queryClient.clear());

function open(props = {}) {
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <Price {...props} />
      </QueryClientProvider>
    </ServicesContext>
  );
}

const field = () => screen.getByLabelText('Price');
function typeAndLeave(text: string) {
  fireEvent.changeText(field(), text);
  fireEvent(field(), 'blur');
}

test('half-typed text is left alone, and the amount is written neatly on leaving', () => {
  open();
  fireEvent.changeText(field(), '25 0');
  expect(field()).toHaveDisplayValue('25 0');
  expect(screen.queryByRole('alert')).toBeNull();

  typeAndLeave('25 000 fc');
  expect(held).toHaveBeenLastCalledWith(2_500_000, 'CDF');
  expect(field()).toHaveDisplayValue('25,000');
});

test('an amount that francs cannot hold is kept with its reason, and read again as dollars', () => {
  open();
  typeAndLeave('12.50');
  expect(screen.getByRole('alert')).toHaveTextContent('Francs have no decimals.');

  fireEvent.press(screen.getByText('USD'));
  expect(held).toHaveBeenLastCalledWith(1250, 'USD');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a change of currency sets the amount aside and says so, and changing back restores it', () => {
  open();
  typeAndLeave('5000');
  fireEvent.press(screen.getByText('USD'));
  expect(held).toHaveBeenLastCalledWith(null, 'USD');
  expect(field()).toHaveDisplayValue('');
  expect(screen.getByText('It was 5,000 FC (≈ $2). Type it in dollars.')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('CDF'));
  expect(held).toHaveBeenLastCalledWith(500_000, 'CDF');
});

test('a typed sign switches the currency, and dollars show their worth in francs', () => {
  open();
  typeAndLeave('25$');
  expect(held).toHaveBeenLastCalledWith(2500, 'USD');
  expect(screen.getByText('≈ 62,500 FC')).toBeOnTheScreen();
});

test('where the currency is settled, the other sign is refused with the figure to type', () => {
  open({ keepsCurrency: true });
  typeAndLeave('25$');
  expect(held).toHaveBeenLastCalledWith(null, 'CDF');
  expect(screen.getByRole('alert')).toHaveTextContent('Type this amount in francs: $25 (≈ 62,500 FC).');
});
