import { Asset } from 'expo-asset';
import oneFace from '../../fixtures/faces/illustrated-one-face.jpg';
import noFace from '../../fixtures/faces/no-face.jpg';
import twoFaces from '../../fixtures/faces/two-faces.jpg';

interface SamplePhoto {
  label: string;
  url: string;
}

/** Values for `PreviewControls.nextPhotoUrl`. */
export const SAMPLE_PHOTOS: readonly SamplePhoto[] = [
  { label: 'One face', url: Asset.fromModule(oneFace).uri },
  { label: 'Two faces', url: Asset.fromModule(twoFaces).uri },
  { label: 'No face', url: Asset.fromModule(noFace).uri },
];
