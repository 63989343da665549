export { RouteDetailScreen as default } from '@features/route/RouteDetailScreen';
