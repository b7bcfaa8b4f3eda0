/** A phone runs one copy of the app: see tabLease.web.ts. */
export const withTabLease = <Result>(_name: string, task: () => Promise<Result>): Promise<Result> => task();
