/** A browser refuses, with an error, to vibrate for a page that has not been touched. */
export function buzz(): void {
  if (navigator.userActivation.hasBeenActive) navigator.vibrate?.([400, 200, 400]);
}
