import type { ReactElement } from 'react';

import { drawCustomFilmCover, type CustomFilm } from '../../styles/artwork/film/customFilmArtwork';
import { Cover } from './Cover';

interface FilmCoverProps {
  stock: CustomFilm & { coverAsset: string | null };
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
