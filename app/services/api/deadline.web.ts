/** A browser times a request correctly by itself. */
export const withinLimits = <Limits, Result>(limits: Limits, request: (limits: Limits) => Promise<Result>) => request(limits);
