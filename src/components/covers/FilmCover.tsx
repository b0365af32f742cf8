import type { ReactElement } from 'react';

import { drawCustomFilmCover } from '../../styles/artwork/film/filmArtwork';
import { Cover } from './Cover';

interface FilmCoverProps {
  stock: { brand: string; model: string; iso: number | null; coverAsset: string | null };
  size?: number;
}

export function FilmCover({ stock, size = 64 }: FilmCoverProps): ReactElement {
  return (
    <Cover
      coverAsset={stock.coverAsset}
      drawFallback={() => drawCustomFilmCover(stock)}
      size={size}
    />
  );
}
