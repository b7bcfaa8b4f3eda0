/** Only the website covers a spot that is waiting. */
export function coverSpot(_point: { x: number; y: number }, _radius: number, _forMs: number, _onTap: (at: number) => void): void {}
