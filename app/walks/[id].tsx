export { WalkDetailScreen as default } from '@features/history/WalkDetailScreen';
