/** Does nothing on a phone: see spotCover.web.ts. */
export function coverSpot(_point: { x: number; y: number }, _radius: number, _forMs: number, _onTap: (at: number) => void): void {}
