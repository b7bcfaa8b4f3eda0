/** The server tests' global teardown: see makeTemplate.ts. */
export default async function dropTemplate() {
  await globalThis.postgresTemplate?.drop();
}
