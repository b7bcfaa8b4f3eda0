interface PricedLine {
  priceMinor: number;
  qty: number;
  deliveryFeeMinor: number;
}

/** For lines of one seller in one currency. They travel together, so the highest delivery fee is charged, once. */
export function orderTotals(lines: PricedLine[]): { deliveryFeeMinor: number; totalMinor: number } {
  const deliveryFeeMinor = Math.max(0, ...lines.map(line => line.deliveryFeeMinor));
  return { deliveryFeeMinor, totalMinor: lines.reduce((sum, line) => sum + line.priceMinor * line.qty, deliveryFeeMinor) };
}
