export { CreditsScreen as default } from '@features/more/CreditsScreen';
