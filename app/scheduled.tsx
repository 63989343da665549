export { ScheduledScreen as default } from '@features/schedule/ScheduledScreen';
