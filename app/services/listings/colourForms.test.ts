import { anotherColourOf, recoloured } from './colourForms';
import { blankForm } from './form';

test.each([
  ['Robe rouge en wax', 'fashion', 'Robe en wax, vert'],
  ['Baskets Puma - NOIRES', 'shoes', 'Baskets Puma, vert'],
  ['Chemise blanche, manches longues', 'fashion', 'Chemise, manches longues, vert'],
  ['Bleu de Chanel', 'perfume', 'Bleu de Chanel, vert'],
  ['a'.repeat(78), 'home', 'a'.repeat(78)],
] as const)('another colour of “%s” never keeps the first one’s name', (title, category, expected) => {
  const start = anotherColourOf({ ...blankForm({}, 'fr'), title, category }, 'group', 'fr');
  const blue = { ...start, ...recoloured(start, 'blue', 'fr') };
  expect(recoloured(blue, 'green', 'fr')).toEqual({ title: expected, colour: 'green' });
});
