export { LiveWalkScreen as default } from '@features/walk/LiveWalkScreen';
