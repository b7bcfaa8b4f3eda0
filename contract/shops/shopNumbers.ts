export const NUMBER_FIELDS = ['callPhone', 'whatsappPhone'] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

export interface NumberToConfirm {
  phone: string;
  fields: [NumberField, ...NumberField[]];
}

/** The numbers that need an SMS code, each once. `proven` holds the sign-in number and those that the shop already shows. */
export function numbersToConfirm(
  wanted: Partial<Record<NumberField, string | null>>,
  proven: (string | null | undefined)[]
): NumberToConfirm[] {
  const unproven: NumberToConfirm[] = [];
  for (const field of NUMBER_FIELDS) {
    const phone = wanted[field];
    if (!phone || proven.includes(phone)) continue;
    const same = unproven.find(number => number.phone === phone);
    if (same) same.fields.push(field);
    else unproven.push({ phone, fields: [field] });
  }
  return unproven;
}
