export { DownloadAreaScreen as default } from '@features/areas/DownloadAreaScreen';
