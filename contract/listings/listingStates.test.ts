import fc from 'fast-check';
import { isPublicState, LISTING_STATES, listingStateAfter } from './listingStates';

fc.configureGlobal({ seed: 243, numRuns: 2000 });

const ACTIONS = ['autosave', 'edit', 'submit', 'approve', 'needs_fix', 'sell', 'relist', 'remove'] as const;

test.each([
  ['draft', 'submit', 'pending'],
  ['pending', 'approve', 'live'],
  ['pending', 'needs_fix', 'needs_fix'],
  ['needs_fix', 'submit', 'pending'],
  ['live', 'sell', 'sold'],
  ['sold', 'relist', 'live'],
  ['live', 'edit', 'pending'],
  ['sold', 'edit', 'pending'],
  ['draft', 'approve', undefined],
  ['pending', 'sell', undefined],
  ['needs_fix', 'relist', undefined],
] as const)('%s, then %s: %s', (state, action, next) => {
  expect(listingStateAfter(state, action)).toBe(next);
});

test('whatever is done in whatever order, nothing is public without an approval since its last edit', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...ACTIONS), { maxLength: 30, size: 'max' }), actions => {
      let state: (typeof LISTING_STATES)[number] = 'draft';
      let approved = false;
      for (const action of actions) {
        const next = listingStateAfter(state, action);
        if (!next) continue;
        if (!['autosave', 'sell', 'relist'].includes(action)) approved = action === 'approve';
        state = next;
        expect(isPublicState(state)).toBe(approved);
      }
    })
  );
});

test('autosave never moves a listing, and nothing brings a removed one back', () => {
  for (const state of LISTING_STATES) expect(listingStateAfter(state, 'autosave') ?? state).toBe(state);
  expect(ACTIONS.filter(action => listingStateAfter('removed', action))).toEqual([]);
});
