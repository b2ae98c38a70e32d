import { findSavedReport, listReports, readReportRows, readReportSummary } from '../services/reports';
import { defineQuery } from './queries';

export const useReports = defineQuery('reports', listReports);
export const useSavedReportId = defineQuery('savedReportId', findSavedReport);
export const useReportSummary = defineQuery('reportSummary', readReportSummary);
export const useReportRows = defineQuery('reportRows', readReportRows);
