/** Fixed when the app is built. Each is read by its full name, which is how Expo inlines it. */
export const buildSettings: {
  areaHost: string | null;
  productId: string;
  bugsnagKey: string | null;
} = {
  areaHost: process.env.EXPO_PUBLIC_AREA_HOST?.trim().replace(/\/+$/, '') || null,
  productId: process.env.EXPO_PUBLIC_PRODUCT_ID?.trim() || 'unlimited_annual',
  bugsnagKey: process.env.EXPO_PUBLIC_BUGSNAG_KEY?.trim() || null,
};
