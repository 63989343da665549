export { TabFrame as default } from '@features/shell/TabFrame';
