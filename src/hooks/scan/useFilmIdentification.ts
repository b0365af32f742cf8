import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filmStocks } from '../../catalog/filmCatalog';
import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import type { FilmFormat } from '../../domain/formats';
import { matchFilmStocks } from '../../domain/recognition/matchFilmStocks';
import { parseExpiryMonth } from '../../domain/recognition/parseExpiryMonth';
import { parseFilmFormat } from '../../domain/recognition/parseFilmFormat';
import { getStock, type Stock } from '../../domain/stocks/stock';
import { useAppSelector } from '../../store/hooks';
import { selectStocksById } from '../../store/selectors';
import { useTextScanner, type TextScanner } from './useTextScanner';

export interface Identification {
  /** Up to three, best first. */
  candidates: Stock[];
  /** A detail that the photo does not show is undefined. */
  details: { format?: FilmFormat; expiryMonth?: string };
}

interface FilmIdentification {
  scanner: TextScanner;
  identification: Identification | null;
  clearIdentification: () => void;
}

export function useFilmIdentification(): FilmIdentification {
  const { t } = useTranslation();
  const { getNow, playHaptic } = useServices();
  const showSnackbar = useShowSnackbar();
  const stocksById = useAppSelector(selectStocksById);
  const [identification, setIdentification] = useState<Identification | null>(null);

  const identifyFilm = (lines: string[]): void => {
    const candidates = matchFilmStocks(lines, filmStocks).map(({ id }) => getStock(stocksById, id));
    const details = {
      format: parseFilmFormat(lines) ?? undefined,
      expiryMonth: parseExpiryMonth(lines, getNow()) ?? undefined,
    };
    playHaptic(candidates.length > 0 ? 'success' : 'error');
    setIdentification({ candidates, details });
  };

  const reportFailure = (): void => {
    playHaptic('error');
    showSnackbar(t('scan.identify.failed'));
  };

  const scanner = useTextScanner({ onLines: identifyFilm, onError: reportFailure });
  return { scanner, identification, clearIdentification: () => setIdentification(null) };
}
