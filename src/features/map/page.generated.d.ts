/** The whole map page. Metro writes page.generated.js as it starts: see tools/mapPage.js. */
export const MAP_PAGE: string;
