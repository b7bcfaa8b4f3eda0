import { stackedName } from './brand';

test.each(['Zando', 'Zando\nKin', 'Grand Marché\nde Kinshasa', 'Le Grand\nZando'])('a name is stacked as %j', stacked =>
  expect(stackedName(stacked.replace('\n', ' '))).toBe(stacked)
);
