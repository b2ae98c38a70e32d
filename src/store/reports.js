import { findSavedReport, listReports, readReportRecords } from '../services/reports';
import { defineQuery } from './queries';

export const useReports = defineQuery('reports', listReports);
export const useSavedReportId = defineQuery('savedReportId', findSavedReport);
export const useReportRecords = defineQuery('reportRecords', readReportRecords);
