import { ReportScreen } from './ReportScreen';

export const reportScreens = { Report: ReportScreen };
