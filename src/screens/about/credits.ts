import type { Messages } from '../../i18n/messages/en';

type Credit = { subject: keyof Messages['about']['credits']; sources: string; url?: string };

/** Proper names and licence identifiers, which are not translated. See docs/data-sources.md. */
export const CREDITS: readonly Credit[] = [
  { subject: 'weather', sources: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
  {
    subject: 'weatherLicence',
    sources: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    subject: 'resorts',
    sources:
      'OpenSkiData / OpenSkiMap.org, © OpenStreetMap contributors (ODbL), Skimap.org, Who’s On First, © Mapterhorn',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { subject: 'places', sources: 'GeoNames (CC BY 4.0), Liftie (BSD-3-Clause)' },
  { subject: 'tickets', sources: 'Skiresort.info' },
  {
    subject: 'lodging',
    sources:
      '© OpenStreetMap contributors (ODbL), Places © Overture Maps Foundation, Open Data Hub South Tyrol, DATAtourisme / ADN Tourisme, GeoNames, Wikivoyage (CC BY-SA), Regione Lombardia, Who’s On First, All the Places, Hotels-50K, open-hotel-data',
  },
  {
    subject: 'priceLevels',
    sources:
      'US General Services Administration, US Department of State, Provincia autonoma di Trento',
  },
  { subject: 'rates', sources: 'fawazahmed0/exchange-api (CC0)' },
  {
    subject: 'cameras',
    sources:
      'Feratel, Panomax, foto-webcam, Panocloud, Roundshot, Skaping, SkylineWebcams, © OpenStreetMap contributors',
  },
];
