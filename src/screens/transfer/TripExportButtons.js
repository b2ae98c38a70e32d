import { exportTrips } from '../../services/transfer/exportTrips';
import ExportButtons from './ExportButtons';

const FORMATS = [
  { format: 'export', label: 'Export file' },
  { format: 'gpx', label: 'Export GPX' },
];

export default function TripExportButtons({ tripId }) {
  return <ExportButtons formats={FORMATS} onExport={(format, task) => exportTrips(format, [tripId], task)} />;
}
