import type { DraftPhoto } from '@/lib/compose/types';
import { useDraftPhotoQuery } from '@/store/compose';
import { Picture, type PictureProps } from '../ui/Picture';

type Props = Pick<PictureProps, 'className' | 'fit'> & { photo: DraftPhoto };

export function DraftPicture({ photo, className, fit }: Props) {
  const { currentData: uri = null } = useDraftPhotoQuery(photo.key);
  return (
    <Picture
      uri={uri}
      alt={photo.alt}
      fit={fit}
      className={`rounded-control bg-control ${className}`}
    />
  );
}
