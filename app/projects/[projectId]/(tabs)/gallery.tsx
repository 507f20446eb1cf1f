export { GalleryScreen as default } from '../../../../components/gallery/GalleryScreen';
