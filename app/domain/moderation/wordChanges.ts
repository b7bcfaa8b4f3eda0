export interface Segment {
  text: string;
  changed: boolean;
}

/** `text` in segments, marking the words that are not in its longest run of words, in order, shared with `other`. */
export function wordChanges(text: string, other: string): Segment[] {
  const words = text.match(/^\s+|\S+\s*/g) ?? [];
  const mine = words.map(word => word.trim());
  const theirs = other.match(/\S+/g) ?? [];

  const width = theirs.length + 1;
  const lengths = new Uint16Array((mine.length + 1) * width);
  const sharedFrom = (i: number, j: number) => lengths[i * width + j] ?? 0;
  for (let i = mine.length - 1; i >= 0; i--) {
    for (let j = theirs.length - 1; j >= 0; j--) {
      lengths[i * width + j] = mine[i] === theirs[j] ? sharedFrom(i + 1, j + 1) + 1 : Math.max(sharedFrom(i + 1, j), sharedFrom(i, j + 1));
    }
  }

  const segments: Segment[] = [];
  let j = 0;
  words.forEach((word, i) => {
    while (j < theirs.length && mine[i] !== theirs[j] && sharedFrom(i, j + 1) > sharedFrom(i + 1, j)) j++;
    const isShared = mine[i] === theirs[j];
    if (isShared) j++;
    const changed = !isShared && mine[i] !== '';
    const last = segments[segments.length - 1];
    if (last?.changed === changed) last.text += word;
    else segments.push({ text: word, changed });
  });
  return segments;
}
