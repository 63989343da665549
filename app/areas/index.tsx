export { OfflineAreasScreen as default } from '@features/areas/OfflineAreasScreen';
