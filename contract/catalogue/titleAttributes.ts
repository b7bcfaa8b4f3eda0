import { fold } from '../text';
import { readAttributes } from './attributes';
import { figuresIn } from './figures';
import type { CategoryId } from './table';
import { modelName } from './titleModel';
import type { Attributes, AttributeValue } from './types';
import { piecesOf } from './words';

type Found = Record<string, AttributeValue | undefined>;

const firstMatch = (text: string, patterns: Record<string, RegExp>): string | undefined =>
  Object.keys(patterns).find(id => patterns[id]?.test(text));

const figure = (text: string, pattern: RegExp): number | undefined => {
  const found = pattern.exec(text)?.[1];
  return found === undefined ? undefined : Number(found.replace(',', '.'));
};

/** The first figure given in this unit. */
const measured = (text: string, unit: string): number | undefined => figuresIn(piecesOf(text)).find(found => found.unit === unit)?.value;

const GIGA = '(?:gigas?|g[ob])';
const VIDEO_MEMORY =
  /\b(?:nvidia|geforce|radeon|quadro|[rg]tx?|graphique|vram)\b(?:(?!ram ?[1-8] ?g)[a-z ]){0,12}?(?:\d{3,4}(?: ?ti)? )?[1-8] ?g[ob]?\b(?! ?(?:de )?ram)|\b\d{1,2} ?g[ob]? ?(?:dedie|vram|gddr)/g;
const RAM_SIZES = [1, 2, 3, 4, 6, 8, 12, 16, 18, 24, 32, 36, 48, 64];
const STORAGE_SIZES = [8, 16, 32, 64, 120, 128, 160, 240, 250, 256, 320, 480, 500, 512, 750, 1000, 1024, 2000];

/** `notAfter` does the work of a lookbehind, which Safari lacks before 16.4. */
function figures(text: string, source: string, notAfter = /[\d.,]/): number[] {
  const pattern = new RegExp(source, 'g');
  const found: number[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    if (notAfter.test(text.charAt(match.index - 1))) pattern.lastIndex = match.index + 1;
    else found.push(...match.slice(1).filter(Boolean).map(Number));
  }
  return found;
}

/** Titles give memory as "128Go 8Go RAM", "RAM 8 / 256", "8+256GB" or "ssd 1 tera": of two sizes, the larger is the storage. */
function memory(title: string): Found {
  // "(4+4)Go" is real memory plus borrowed storage.
  const text = title.replace(/[([](\d+) ?\+ ?\d+[)\]]/g, ' $1').replace(VIDEO_MEMORY, ' ');
  const terabytes = figure(text, /(?:^|[^\d.,])(\d) ?(?:t[ob]|tera)\b/);
  const sizes = [
    ...figures(text, `(\\d{1,4}) ?(?:${GIGA}|ssd|hdd|rom|ram)`),
    ...figures(text, `(\\d{1,3}) ?[/+] ?(\\d{1,4})(?![\\d.,]| ?mp)`),
    ...figures(text, '(?:ram|rom|ssd|hdd) ?(\\d{1,4})(?![\\d.,])', /[a-z]/),
    ...figures(text, '(64|128|256|512)(?:g|\\b)', /[\w.,]/),
  ];
  const largest = Math.max(0, ...sizes.filter(size => STORAGE_SIZES.includes(size)));
  const named = [
    ...figures(text, `(\\d{1,2}) ?(?:${GIGA} ?(?:de )?|g ?)ram|(\\d{1,2})ram`),
    ...figures(text, 'ram ?:? ?(\\d{1,2})(?![\\d.,])', /[a-z]/),
  ];
  const onlyRam = named.length > 0 && named.every(size => size === largest);
  const storage = terabytes ? terabytes * 1000 : largest > 0 && !onlyRam ? largest : undefined;
  const isRam = (size: number) => RAM_SIZES.includes(size) && size < (storage ?? Infinity);
  return { storage, ram: named.find(isRam) ?? (storage ? sizes.find(isRam) : undefined) };
}

export function audience(text: string): string | undefined {
  const patterns = {
    children: /\b(enfants?|bebes?|fillettes?|garcons?|kids?)\b/,
    women: /\b(femmes?|dames?|wom[ae]n|ladies|her)\b/,
    men: /\b(hommes?|m[ae]n|him)\b/,
  };
  const isBoth = /\b(mixtes?|unisexe?s?)\b/.test(text) || (patterns.women.test(text) && patterns.men.test(text));
  return isBoth ? 'unisex' : firstMatch(text, patterns);
}

const MATERIALS = {
  Cuir: /\b(cuir|leather)\b/,
  Daim: /\bdaim\b/,
  Coton: /\bcott?on\b/,
  Soie: /\b(soie|silk)\b/,
  Lin: /\blin\b/,
  Laine: /\blaine\b/,
  Velours: /\bvelours\b/,
  Satin: /\bsatin\b/,
  Bois: /\b(bois|wooden)\b/,
  Inox: /\b(inox|inoxydable|stainless)\b/,
  Plastique: /\bplasti(que|c)\b/,
};

/** "taille M", "tailles 38, 40", "pointure 40 à 44". */
export function sizesIn(text: string, step: number): string[] | undefined {
  const list = /\b(?:tailles?|pointures?|sizes?) ?:? ?((?:(?:\d{2}|[34]xl|x{0,2}[sl]|m)\b(?:[ ,/-]|\b(?:et|a|au)\b)*)+)/.exec(text)?.[1];
  if (!list) return undefined;
  const [, from, to] = /^(\d{2}) ?(?:a|au|-) ?(\d{2})\W*$/.exec(list)?.map(Number) ?? [];
  if (from && to && to > from) return Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, i) => String(from + i * step));
  return list.match(/\b(?:\d{2}|[34]xl|x{0,2}[sl]|m)\b/g) ?? undefined;
}

function processor(text: string): string | undefined {
  const core = /(?:\b|core?)i ?([3579])(?!\d)/.exec(text)?.[1];
  const ryzen = /ryzen ?([3579])/.exec(text)?.[1];
  const apple = /mac/.test(text) ? /\bm[1-4]\b/.exec(text)?.[0] : undefined;
  if (core) return `i${core}`;
  return ryzen ? `ryzen${ryzen}` : (apple ?? firstMatch(text, { celeron: /celeron/, pentium: /pentium/, ultra: /core ultra/ }));
}

function comesWith(text: string): string[] | undefined {
  const offered = text.replace(/\b(?:sans|ni|pas de|no|without) \w+/g, '');
  const patterns = { warranty: /\b(garantie?|warranty)\b/, box: /\b(boite|carton|box)\b/, receipt: /\b(facture|receipt)\b/ };
  const found = Object.entries(patterns).flatMap(([id, pattern]) => (pattern.test(offered) ? id : []));
  return found.length > 0 ? found : undefined;
}

const READERS: Record<CategoryId, (text: string) => Found> = {
  fashion: text => ({
    for: audience(text),
    sizes: sizesIn(text, 2),
    weightKg: measured(text, 'kg'),
    material: firstMatch(text, MATERIALS),
  }),
  shoes: text => ({ for: audience(text), sizes: sizesIn(text, 1), material: firstMatch(text, MATERIALS) }),
  wax: text => ({
    lengthYards: figure(text, /(\d+(?:[.,]\d)?) ?(?:yards?|yds?)\b/) ?? ((figure(text, /\b(\d) pagnes?\b/) ?? 0) * 2 || undefined),
    sizes: sizesIn(text, 2),
    for: audience(text),
    soldBy: firstMatch(text, { yard: /\b(au|par|le|per|by the) yard\b/, piece: /\b(la|par|per|by the) piece\b|piece (entiere|complete)/ }),
    origin: firstMatch(text, {
      netherlands: /holland/,
      drc: /\b(congolais|rdc)/,
      ivory_coast: /ivoir(ien|e)/,
      ghana: /ghan/,
      nigeria: /nigeria/,
      mali: /\bmali(en)?\b/,
      china: /\bchin(e|ois)/,
      india: /\bind(e|ien)\b/,
    }),
    material: firstMatch(text, MATERIALS),
  }),
  phones: text => ({
    ...memory(text),
    model: modelName(text),
    comesWith: comesWith(text),
    sim: firstMatch(text, {
      dual: /(dual|double|\b2 ?x?) ?(sim|puces?)/,
      esim: /\be-?sim\b/,
      single: /(single|\bune|\b1 ?x?) ?(sim|puce)/,
    }),
    networkLock: firstMatch(text, { unlocked: /debloque|unlocked|tous? reseaux?/ }),
    batteryHealth: figure(text, /batt\w* ?:? ?(\d{2,3}) ?%/),
  }),
  computers: text => ({
    ...memory(text),
    processor: processor(text),
    generation: figure(text, /(?:^|[^\d.,a-z])(\d{1,2}) ?(?:th|nd|rd|i?eme|e? ?gen)/),
    disk: firstMatch(text, { ssd: /ssd|nvme/, hdd: /hdd/ }),
    screenInches: figure(text, /(?:^|[^\d.,])(\d{2}(?:[.,]\d)?) ?(?:pouces?|inch|["”“]|''|’’)/),
    keyboard: firstMatch(text, { azerty: /azerty/, qwerty: /qwerty/ }),
  }),
  perfume: text => ({
    volumeMl: figure(text, /(\d+(?:[.,]\d)?) ?ml\b/),
    for: audience(text),
    seal: firstMatch(text, { sealed: /\b(scelle|sealed|sous blister)/, opened: /\b(ouvert|entame|opened)/ }),
  }),
  home: text => ({
    litres: measured(text, 'litre'),
    btu: measured(text, 'btu'),
    loadKg: measured(text, 'kg'),
    burners: measured(text, 'feu'),
    screenInches: measured(text, 'pouce') ?? figure(text, /\b(\d{2}) ?(?:["”]|'')/),
    watts: measured(text, 'w') ?? ((measured(text, 'kw') ?? 0) * 1000 || undefined),
    places: measured(text, 'place'),
    dimensions: /\b\d{2,3}(?: ?(?:cm)? ?[x×*] ?\d{2,3}){1,2}(?!\d| ?mm)/.exec(text)?.[0].replace(/cm/g, ''),
    powerSource: firstMatch(text, {
      solar: /\bsola(ire|r)/,
      gas: /\bga[zs]\b(?! ?r? ?\d{2,3}\b)/,
      charcoal: /\b(braises?|charbon|makala)\b/,
      battery: /rechargeable|\ba piles?\b/,
      mains: /\belectriques?\b/,
    }),
    material: firstMatch(text, MATERIALS),
  }),
};

/** The attributes that a title states, in stored form. A value that the catalogue would refuse is left out. */
export function titleAttributes(category: CategoryId, title: string): Attributes {
  const found = Object.entries(READERS[category](fold(title))).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, value] as const]
  );
  return readAttributes(category, Object.fromEntries(found)).attributes;
}
