import { ReportViewScreen } from './ReportView.screen';

export const reportRoutes = { ReportView: ReportViewScreen };
