export const OPENSTREETMAP_CREDIT = '© OpenStreetMap contributors';

export type BuildSettings = {
  openMeteoUrl: string;
  openMeteoKey: string | null;
  bookingAffiliateId: string | null;
  tileUrl: string;
  tileCredit: string;
  /** Origin of the hosted web app, for links shared from a phone. */
  webUrl: string | null;
};

// Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions. An empty value counts as unset.
export const buildSettings: BuildSettings = {
  openMeteoUrl: process.env.EXPO_PUBLIC_OPEN_METEO_URL || 'https://api.open-meteo.com/v1/forecast',
  openMeteoKey: process.env.EXPO_PUBLIC_OPEN_METEO_KEY || null,
  bookingAffiliateId: process.env.EXPO_PUBLIC_BOOKING_AFFILIATE_ID || null,
  tileUrl: process.env.EXPO_PUBLIC_TILE_URL || 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  tileCredit: process.env.EXPO_PUBLIC_TILE_CREDIT || OPENSTREETMAP_CREDIT,
  webUrl: process.env.EXPO_PUBLIC_WEB_URL || null,
};
