import type {HistoryPreview} from '@bambalina/core/history/preview';
import type {HistoryImport} from '../../hooks/useHistoryFile';

export interface PreviewProps {
  preview: HistoryPreview;
  historyImport: HistoryImport;
}
