import { ReportPinScreen } from './ReportPinScreen';
import { ReportScreen } from './ReportScreen';

export const reportScreens = { Report: ReportScreen, ReportPin: ReportPinScreen };
