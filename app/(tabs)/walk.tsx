export { WalkTabScreen as default } from '@features/walkTab/WalkTabScreen';
