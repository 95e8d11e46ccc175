// These screens form one chunk that loads after the first ranking.
export { AboutScreen } from '../about/AboutScreen';
export { CompareScreen } from '../compare/CompareScreen';
export { FiltersSheet } from '../filters/FiltersSheet';
export { LodgingScreen } from '../lodging/LodgingScreen';
export { MediaScreen } from '../media/MediaScreen';
export { PassesScreen } from '../passes/PassesScreen';
export { RegionMapScreen } from '../regionMap/RegionMapScreen';
export { ResortScreen } from '../resort/ResortScreen';
export { SearchScreen } from '../search/SearchScreen';
export { SettingsScreen } from '../settings/SettingsScreen';
export { ShortlistSheet } from '../shortlist/ShortlistSheet';
export { TripSheet } from '../trip/TripSheet';
