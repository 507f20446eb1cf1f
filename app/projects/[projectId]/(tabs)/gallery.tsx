import { GalleryScreen } from '../../../../components/gallery/GalleryScreen';

export default function GalleryRoute() {
  return <GalleryScreen />;
}
