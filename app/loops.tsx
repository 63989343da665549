export { LoopCompareScreen as default } from '@features/plan/LoopCompareScreen';
