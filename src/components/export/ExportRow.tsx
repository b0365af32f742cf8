import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { ExportDestination } from '../../services/files/FileService';
import { ListRow } from '../common/ListRow';

const ICON_BY_DESTINATION: Record<ExportDestination, string> = {
  shareSheet: 'share-variant-outline',
  directory: 'folder-download-outline',
};

interface ExportRowProps {
  title: string;
  destination: ExportDestination;
  /** The destination of the export that is running. */
  activeDestination: ExportDestination | null;
  onExport: (destination: ExportDestination) => void;
}

/** A row that shares a file or saves it to a directory. */
export function ExportRow({
  title,
  destination,
  activeDestination,
  onExport,
}: ExportRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={ICON_BY_DESTINATION[destination]}
      title={title}
      description={t(`exportHints.${destination}`)}
      trailing={destination === activeDestination ? <ActivityIndicator size={22} /> : undefined}
      onPress={() => onExport(destination)}
    />
  );
}
