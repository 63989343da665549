export { PlacesScreen as default } from '@features/plan/PlacesScreen';
