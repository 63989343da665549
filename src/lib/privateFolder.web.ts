/** A browser keeps each site's files apart, under one root. */
export async function privateFolder(): Promise<string> {
  return '.';
}
