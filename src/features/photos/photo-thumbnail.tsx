import type { ReactElement } from 'react';

import { RADIUS } from '@/ui/tokens';

import { StoredPhoto } from './stored-photo';

export function PhotoThumbnail({ photoPath, size }: { photoPath: string; size: number }): ReactElement {
  return (
    <StoredPhoto
      isCompact
      photoPath={photoPath}
      style={{ width: size, height: size, borderRadius: RADIUS.cell }}
    />
  );
}
