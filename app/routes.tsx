export { RoutesScreen as default } from '@features/route/RoutesScreen';
