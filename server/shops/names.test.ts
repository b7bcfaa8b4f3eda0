import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { lookalikeKey, phonesIn } from '../accounts/lookalikes';
import { imitationKeys, nameProblem } from '../accounts/nameRules';
import { users } from '../db/tables/accounts';
import { shops } from '../db/tables/shops';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();

const imitates = (name, original) => imitationKeys(name).some(key => imitationKeys(original).includes(key));

test.each([
  ...[
    'Chez Mimi Mode',
    'CHEZ MIMI MODE',
    'chez-mimi.mode',
    'Chéz Mîmi Mode ✅',
    '⭐ Chez Mimi | Mode 🇨🇩',
    'Chez Mimi Mode™',
    'ChezMimiMode',
  ],
  ...['Сhеz Мimi Моdе', 'Chez MIMl M0de', 'Chez M1rni Mode', 'ᴄʜᴇᴢ ᴍɪᴍɪ ᴍᴏᴅᴇ', '𝐂𝐡𝐞𝐳 Ｍimi Ⓜode', 'Chez Mimi 🅼🅾🅳🅴', 'ᏟᎻᎬᏃ ΜΙΜΙ Mode'],
  ...['Chez Mi\u200Dmi\u3164 Mo\u00ADde', 'Chez Mimi Mode Officiel', 'Service client Chez Mimi Mode'],
])('%s passes for Chez Mimi Mode', name => expect(imitates(name, 'Chez Mimi Mode')).toBe(true));

test.each(['Chez Mimi', 'Chez Mami Mode', 'Chez Mimi Mode Goma', 'Mimi Mode'])('%s does not', name =>
  expect(imitates(name, 'Chez Mimi Mode')).toBe(false)
);

test.each([
  ['name_reserved', ['Marché Congo Support', 'MARCHECONGO', 'MarchéCongoSupport', 'Mаrché C0ngo Kin', 'M a r c h é  C o n g o']],
  [
    'name_reserved',
    ['Équipe du Marché du Congo', 'Support', 'Service Client', 'Admin officiel', 'Le modérateur', 'Boutique vérifiée', 'Fifi ✔️'],
  ],
  [
    'name_holds_number',
    ['0812345678', '+243 81 234 56 78', 'Fifi 099-123-4567', 'Tel:O81 234 5678', '０８１２３４５６７８', 'Kin 24 0812345678'],
  ],
  ['name_holds_number', ['0️⃣8️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣8️⃣', 'Fifi 812345678', 'Brazza +242 06 123 4567', 'Fifi 0812345678/0991234567']],
  ['name_unreadable', ['\u3164\u3164', '\u2800\u2800\u2800', '\u200D\u2060\u200C', '\uFFA0\u115F', '...', '😀😀', 'a\u0301\u0301\u3164']],
  [
    undefined,
    ['Supermarché Congo', 'Marché Congolais', 'Congo Wax', 'Marché de la Liberté', 'Support TV Goma', 'Mado Officiel', 'Kin 243'],
  ],
  [undefined, ['Pointures 36 38 40 42 44', 'Ets 2000-2025', 'Fifi 🌸', 'Mɔ́kɔ Elɛngi', '中国商店', 'متجر النور', 'K2', 'Steam Pressing']],
])('%s: %j', (problem, names) => expect(names.map(name => [name, nameProblem(name)])).toEqual(names.map(name => [name, problem])));

test('both numbers of a pair are found', () =>
  expect(phonesIn('081 234 56 78 / +243991234567')).toEqual(['+243812345678', '+243991234567']));

test('case, accents and what is slipped between letters never change a key, and no text breaks the rules', () => {
  const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyzéèàçô');
  const slipped = fc.constantFrom('', ' ', '.', '\u200D', '\u2060', '\u3164', '\u0301', '⭐');
  fc.assert(
    fc.property(fc.array(fc.tuple(letter, fc.boolean(), slipped)), parts => {
      const disguised = parts.map(([plain, isUpper, extra]) => (isUpper ? plain.toUpperCase() : plain) + extra).join('');
      expect(lookalikeKey(disguised)).toBe(lookalikeKey(parts.map(([plain]) => plain).join('')));
    }),
    { seed: 1 }
  );
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60 }), name => void nameProblem(name)),
    { seed: 1 }
  );
});

test('a verified shop’s name is refused to others, on opening and on renaming, while a shop keeps the name that it has', async () => {
  const [original, namesake, other] = [
    await market.seller({ name: 'Chez Mado' }),
    await market.seller({ name: 'Chez Mado' }),
    await market.seller(),
  ];
  await (await market.moderator()).put(`/moderation/shops/${original.shop.id}/badge`, { verified: true });
  const problemOf = async sending => (await sending).body.fields?.name;
  const rename = (seller, name) => problemOf(seller.send('PATCH', `/shops/${seller.shop.id}`, { name }));

  const newcomer = await market.buyer();
  expect(await problemOf(newcomer.send('POST', '/shops', { name: 'Chez Маdo ✅' }))).toBe('name_taken');
  expect(await problemOf(newcomer.send('POST', '/shops', { name: 'Marché Congo Support' }))).toBe('name_reserved');
  expect((await newcomer.get('/me')).shopId).toBeNull();
  expect(await rename(other, 'CHEZ MAD0')).toBe('name_taken');

  await market.ctx.db.update(shops).set({ name: '0812345678' }).where(eq(shops.id, other.shop.id));
  const kept = [await rename(other, '0812345678'), await rename(namesake, 'Chez Mado'), await rename(original, 'CHEZ MADO')];
  expect(kept).toEqual([undefined, undefined, undefined]);
});

test('a person’s name follows the same rules, except one that they already have, or a moderator’s', async () => {
  const person = await market.buyer();
  const rename = async (who, name) => (await who.send('PATCH', '/me', { name })).body.fields?.name;
  expect(await rename(person, 'Marché Congo Support')).toBe('name_reserved');
  expect(await rename(person, '081 234 56 78')).toBe('name_holds_number');
  expect(await rename(person, '\u3164\u3164')).toBe('name_unreadable');

  await market.ctx.db.update(users).set({ name: '\u3164\u3164' }).where(eq(users.id, person.id));
  expect([await rename(person, '\u3164\u3164'), await rename(await market.moderator(), 'Modération Goma')]).toEqual([undefined, undefined]);
});

test.each(['\u3164\u3164\u3164', '\u2800 \u2800', '\u200D\u2060\uFE0F'])('a title of invisible characters is no title: %j', async title => {
  const seller = await market.seller();
  const draft = await market.draft(seller, { title, description: title });
  expect(draft).toMatchObject({ title: '', description: '' });
  expect((await seller.send('POST', `/listings/${draft.id}/submit`)).body.fields).toHaveProperty('title');
  expect((await seller.send('POST', '/services', { title, pricingMode: 'quote', currency: 'CDF' })).body.fields).toEqual({
    title: 'required',
  });
});
