import '../../locales';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../forms/ChoiceRow';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

const HERE = { pageX: 180, pageY: 600 };
const NEARLY_HERE = { pageX: 195, pageY: 585 };
const NEXT_ROW = { pageX: 180, pageY: 552 };
const AROUND_HERE = { left: 0, right: 360, top: 576, bottom: 624 };
const FAR_ABOVE = { left: 0, right: 360, top: 0, bottom: 48 };

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
// A phone stamps its touches by a clock of its own.
const touch = (point, lateByMs = 0) => ({
  nativeEvent: { ...point, timestamp: 7e8 + performance.now() - lateByMs },
  preventDefault: jest.fn(),
});
const control = name => screen.getByLabelText(name);
const tap = (name, point = HERE, lateByMs = 0) => fireEvent.press(control(name), touch(point, lateByMs));
const layOutAt = box => jest.mocked(View.prototype.getBoundingClientRect).mockReturnValue(box);

const acted = jest.fn();

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());
beforeEach(async () => {
  await wait(60_000);
  acted.mockClear();
  layOutAt(FAR_ABOVE);
});

function Rows() {
  const [names, setNames] = useState(['Robe', 'Sac', 'Pagne']);
  return names.map(name => <ListRow key={name} title={name} aria-label={name} onPress={() => setNames(names.filter(n => n !== name))} />);
}

/** A button whose server answers after `answerMs`, with the next step. */
function Steps({ answerMs, labels = ['Confirm', 'Ship'] }) {
  const [step, setStep] = useState(0);
  const [busy, setBusy] = useState(false);
  function advance() {
    acted(labels[step]);
    setBusy(true);
    setTimeout(() => (setBusy(false), setStep(1)), answerMs);
  }
  return <Button label={labels[step]} busy={busy} onPress={advance} />;
}

function Deletion() {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label="Delete" onPress={() => setAsking(true)} />
      <ConfirmSheet visible={isAsking} title="Sure?" confirmLabel="For good" onConfirm={acted} onClose={() => setAsking(false)} />
    </>
  );
}

test.each([120, 250, 350, 450])('a row that slid under the finger ignores a tap %i ms after the first, and takes the next', async gap => {
  render(<Rows />);
  tap('Robe');
  await wait(gap);
  tap('Sac', NEARLY_HERE);
  expect(control('Sac')).toBeOnTheScreen();
  await wait(500);
  tap('Sac');
  expect(screen.queryByText('Sac')).toBeNull();
});

test('a drumming finger acts once', async () => {
  render(<Rows />);
  tap('Robe');
  for (let beat = 0; beat < 8; beat++) {
    await wait(300);
    tap('Sac');
  }
  expect(control('Sac')).toBeOnTheScreen();
});

test('a tap counts from when it was made, however late a busy phone handles it', async () => {
  render(<Rows />);
  tap('Robe');
  await wait(2000);
  tap('Sac', HERE, 1700);
  expect(control('Sac')).toBeOnTheScreen();
});

test('a tap made before the first one’s result was drawn does nothing', () => {
  render(<Button label="Open" onPress={acted} />);
  tap('Open', HERE, 800);
  tap('Open');
  expect(acted).toHaveBeenCalledTimes(1);
});

test('a quick tap somewhere else acts at once', () => {
  render(<Rows />);
  tap('Sac');
  tap('Robe', NEXT_ROW);
  expect(screen.queryByText(/Sac|Robe/)).toBeNull();
});

test.each([100, 3000])('a button relabelled by an answer that took %i ms waits until it can have been read', async answerMs => {
  render(<Steps answerMs={answerMs} />);
  tap('Confirm');
  await wait(answerMs);
  await wait(200);
  tap('Ship');
  expect(acted.mock.calls).toEqual([['Confirm']]);
  await wait(500);
  tap('Ship');
  expect(acted.mock.calls).toEqual([['Confirm'], ['Ship']]);
});

test('so does one that keeps its label after a slow refusal', async () => {
  render(<Steps answerMs={3000} labels={['Pay', 'Pay']} />);
  tap('Pay');
  await wait(3000);
  tap('Pay');
  expect(acted).toHaveBeenCalledTimes(1);
});

test('a screen reader or a key waits only for a control that has just changed', async () => {
  render(
    <>
      <Steps answerMs={100} />
      <Button label="Next" onPress={() => acted('Next')} />
    </>
  );
  for (const name of ['Next', 'Next', 'Confirm']) tap(name, {});
  await wait(100);
  tap('Ship', {});
  expect(acted.mock.calls).toEqual([['Next'], ['Next'], ['Confirm']]);
});

test.each([
  ['under the finger waits', AROUND_HERE, 0],
  ['elsewhere holds nothing up', FAR_ABOVE, 1],
])('a control that appears late %s', async (_, box, presses) => {
  const checkout = <Button label="Checkout" onPress={jest.fn()} />;
  render(<View>{checkout}</View>);
  tap('Checkout');
  await wait(2000);
  layOutAt(box);
  screen.rerender(
    <View>
      {checkout}
      <Button label="Place order" onPress={acted} />
    </View>
  );
  await wait(100);
  tap('Place order');
  expect(acted).toHaveBeenCalledTimes(presses);
});

test('a sheet is neither confirmed nor closed by the tap that opened it, doubled', async () => {
  render(<Deletion />);
  const tapScrim = () => fireEvent(screen.getByTestId('scrim', { includeHiddenElements: true }), 'responderRelease', touch(HERE));
  tap('Delete');
  await wait(300);
  tap('For good');
  await wait(300);
  tapScrim();
  expect(acted).not.toHaveBeenCalled();
  expect(control('For good')).toBeOnTheScreen();

  await wait(500);
  tapScrim();
  await wait(300);
  tap('Delete');
  expect(screen.queryByText('For good')).toBeNull();
});

test('a switch turns once', async () => {
  render(<ChoiceRow kind="switch" label="Deals only" checked={false} onChange={acted} />);
  fireEvent.press(screen.getByRole('switch'), touch(HERE));
  await wait(300);
  fireEvent.press(screen.getByRole('switch'), touch(HERE));
  expect(acted).toHaveBeenCalledTimes(1);
});

test('a control that repeats takes every tap, but what takes its place does not, nor does it take another’s', async () => {
  render(
    <>
      <IconButton icon="" label="More" repeats onPress={() => acted('More')} />
      <IconButton icon="" label="Remove" onPress={() => acted('Remove')} />
    </>
  );
  for (const name of ['More', 'More', 'More', 'Remove']) tap(name);
  await wait(600);
  for (const name of ['Remove', 'More']) tap(name);
  expect(acted.mock.calls.flat()).toEqual(['More', 'More', 'More', 'Remove']);
});
