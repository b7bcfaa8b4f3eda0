export const LOGO_SIZES = [96, 192, 512] as const;
export const logoPath = (size: (typeof LOGO_SIZES)[number]): string => `/brand/${size}.png`;

/** Such a name is stacked on a desktop too. */
export const isLongName = (name: string): boolean => name.length > 14;

/** On two lines as even as its spaces allow, to leave a bar room for the search box. */
export function stackedName(name: string): string {
  const offMiddle = (index: number) => Math.abs(2 * index + 1 - name.length);
  const spaces = name.split('').flatMap((letter, index) => (letter === ' ' ? index : []));
  const [cut] = spaces.sort((one, other) => offMiddle(one) - offMiddle(other));
  return cut ? `${name.slice(0, cut)}\n${name.slice(cut + 1)}` : name;
}
