export { WalkAgainScreen as default } from '@features/history/WalkAgainScreen';
